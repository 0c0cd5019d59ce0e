const nodeFetch = fetch;

/** A worker that is busy importing misses a server closing an idle connection, so none is kept. */
function fetchWithoutKeepAlive(url: string, init: RequestInit = {}): Promise<Response> {
  return nodeFetch(url, { ...init, headers: { ...init.headers, connection: 'close' } });
}

/** Node's own implementations, captured before React Native replaces the globals. */
export const nodeGlobals = { fetch: fetchWithoutKeepAlive, Blob, FormData, URL };
