interface UrlParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
}

/** Fills an OpenAPI path template and appends the defined query values. */
export function buildRequestUrl(serverUrl: string, pathTemplate: string, parts: UrlParts): string {
  const path = Object.entries(parts.params ?? {}).reduce(
    (filledPath, [name, value]) => filledPath.replace(`{${name}}`, encodeURIComponent(value)),
    pathTemplate,
  );
  const queryString = Object.entries(parts.query ?? {})
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return `${serverUrl}${path}${queryString === '' ? '' : `?${queryString}`}`;
}
