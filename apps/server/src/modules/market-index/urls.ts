import { createHash } from 'node:crypto';

const TRACKING_PARAMETER_PATTERN = new RegExp(
  `^(?:utm_.*|_trk.*|mc_.*|pk_.*|pf_rd_.*|pd_rd_.*|ran(?:mid|eaid|siteid)|${[
    'gclid gclsrc gbraid wbraid gad_source gad_campaignid dclid srsltid _ga _gl',
    'fbclid igshid igsh msclkid ttclid twclid yclid epik si spm',
    'ref_ referrer referer campaign cmp cmpid affid aff_id affiliate affiliate_id',
    'irclickid irgwc clickid cjevent awc sessionid jsessionid phpsessid',
    '_pos _sid _ss _psq _fid _v searchhash click_key click_sum',
  ]
    .join(' ')
    .replaceAll(' ', '|')})$`,
  'i',
);

/** These sites serve one item under many paths and country domains. */
const MARKETPLACES = [
  {
    host: /(?:^|\.)(ebay)(?:\.com?)?\.[a-z]{2,3}$/,
    itemId: /^\/itm\/(?:[^/]+\/)?(\d{9,})/,
    variant: 'var',
  },
  {
    host: /(?:^|\.)(amazon(?:\.com?)?\.[a-z]{2,3})$/,
    itemId: /\/(?:dp|gp\/product)\/([A-Z\d]{10})\b/,
  },
  { host: /(?:^|\.)(chrono24)(?:\.com?)?\.[a-z]{2,3}$/, itemId: /--id(\d+)\.htm/ },
  { host: /(?:^|\.)(vestiairecollective)\.com$/, itemId: /-(\d+)\.shtml/ },
  { host: /(?:^|\.)(grailed)\.com$/, itemId: /^\/listings\/(\d+)/ },
  { host: /(?:^|\.)(etsy)\.com$/, itemId: /\/listing\/(\d+)/, variant: 'variation0' },
];

/** Some shops put the item's own number in `ref` or `source`. */
function isTrackingParameter(name: string, value: string): boolean {
  const isReferrer = /^(?:ref|source|src)$/i.test(name) && !/\d{3}/.test(value);
  return isReferrer || TRACKING_PARAMETER_PATTERN.test(name);
}

function findMarketplaceKey(url: URL): string | null {
  for (const { host, itemId, variant } of MARKETPLACES) {
    const siteName = host.exec(url.hostname)?.[1];
    const id = itemId.exec(url.pathname)?.[1];
    if (siteName === undefined || id === undefined) continue;
    const variantId = variant === undefined ? null : url.searchParams.get(variant);
    return variantId && variantId !== '0' ? `${siteName}/${id}/${variantId}` : `${siteName}/${id}`;
  }
  return null;
}

export function isMarketplaceItemUrl(urlText: string): boolean {
  return findMarketplaceKey(new URL(urlText)) !== null;
}

/**
 * A comparison key, not a link: equal for two URLs of one listing. It drops the scheme, "www.",
 * the fragment and tracking parameters, and keeps the rest, such as size and variant parameters.
 */
export function canonicalizeUrl(urlText: string): string {
  if (!URL.canParse(urlText)) return urlText;
  const url = new URL(urlText);
  const parameters = new URLSearchParams(
    [...url.searchParams].filter(([name, value]) => !isTrackingParameter(name, value)),
  );
  parameters.sort();

  const host = url.host.replace(/^(?:www|m)\./, '');
  const path = url.pathname.replace(/^\/collections\/[^/]+(?=\/products\/)/, '').replace(/\/$/, '');
  return findMarketplaceKey(url) ?? `${host}${path}${parameters.size > 0 ? `?${parameters}` : ''}`;
}

/** A link that other users may see: without the parameters that could identify who shared it. */
export function removeTrackingParameters(urlText: string): string {
  if (!URL.canParse(urlText)) return urlText;
  const url = new URL(urlText);
  const marketplace = MARKETPLACES.find(
    ({ host, itemId }) => host.test(url.hostname) && itemId.test(url.pathname),
  );
  const keptParameters = [...url.searchParams].filter(([name, value]) =>
    marketplace ? name === marketplace.variant : !isTrackingParameter(name, value),
  );
  url.search = new URLSearchParams(keptParameters).toString();
  url.hash = '';
  return url.href;
}

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function hashUrl(url: string): string {
  return hashText(canonicalizeUrl(url));
}
