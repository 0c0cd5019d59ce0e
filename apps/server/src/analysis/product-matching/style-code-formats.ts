export interface StyleCodeFormat {
  /** A brand family. */
  brand: string;
  /** Matches uppercase text. Its capture groups, joined by `separator`, are the canonical code. */
  pattern: string;
  separator?: string;
  prefix?: string;
  /** The first capture group is padded with zeros to this length. */
  paddedLength?: number;
  /** No other brand prints codes of this shape, so it needs no brand name beside it. */
  isDistinctive?: boolean;
}

const ADIDAS_PATTERN = String.raw`([A-Z]{2}\d{4}|[A-Z]\d{5})`;

export const STYLE_CODE_FORMATS: readonly StyleCodeFormat[] = [
  {
    brand: 'Nike',
    pattern: String.raw`([A-Z]{2}\d{4}|\d{6})-(\d{3})`,
    separator: '-',
    isDistinctive: true,
  },
  { brand: 'Nike', pattern: String.raw`([A-Z]{2}\d{4}|\d{6})[ _]?(\d{3})`, separator: '-' },
  { brand: 'adidas', pattern: ADIDAS_PATTERN },
  { brand: 'Reebok', pattern: ADIDAS_PATTERN },
  { brand: 'Reebok', pattern: String.raw`(100\d{6})` },
  {
    brand: 'New Balance',
    pattern: String.raw`((?:[MWU][A-Z]{0,2}|BBW?|C[MTW]|G[CRS]B?)\d{3,4}(?!V\d\b)[A-Z]{1,4}\d{0,2})`,
  },
  {
    brand: 'ASICS',
    pattern: String.raw`(1\d{3}[A-Z]\d{3})[-. ]?(\d{3})`,
    separator: '-',
    isDistinctive: true,
  },
  { brand: 'ASICS', pattern: String.raw`([DHT][A-Z\d]\d[A-Z\d]{2})[-. ](\d{4})`, separator: '-' },
  { brand: 'Puma', pattern: String.raw`(\d{6})[-_ ]?(\d{2})`, separator: '-' },
  { brand: 'Converse', pattern: String.raw`(\d{6}[CF]|A\d{5}[CF]|[MW]\d{4}C?)` },
  { brand: 'Vans', pattern: String.raw`(VN0[A-Z\d]{7,9})`, isDistinctive: true },
  { brand: 'Saucony', pattern: String.raw`(S\d{4,5})-(\d{1,3})`, separator: '-' },
  { brand: 'Salomon', pattern: String.raw`(L\d{8})` },
  { brand: 'Louis Vuitton', pattern: String.raw`([MN]\d{5}|1A[A-Z\d]{4})` },
  { brand: 'Chanel', pattern: String.raw`(A\d{5}|A[PS]\d{4}|H\d{4})` },
  { brand: 'Rolex', pattern: String.raw`M?(\d{5,6}[A-Z]{0,6})(?:-\d{4})?` },
  { brand: 'Tudor', pattern: String.raw`M?(\d{5}[A-Z]{0,3})(?:-\d{4})?` },
  {
    brand: 'Omega',
    pattern: String.raw`O?(\d{3})[-. ]?(\d{2})[-. ]?(\d{2})[-. ]?(\d{2})[-. ]?(\d{2})[-. ]?(\d{3})`,
    separator: '.',
  },
  { brand: 'Omega', pattern: String.raw`(\d{4})\.(\d{2})(?:\.00|\.(\d{2}))?`, separator: '.' },
  {
    brand: 'Panerai',
    pattern: String.raw`PAM[-. ]{0,2}0*(\d{1,4})`,
    prefix: 'PAM',
    paddedLength: 5,
    isDistinctive: true,
  },
  { brand: 'Panerai', pattern: String.raw`(0[0-2]\d{3})`, prefix: 'PAM' },
  {
    brand: 'IWC',
    pattern: String.raw`IW[- ]?(\d{4})[-. ]?(\d{2})`,
    prefix: 'IW',
    isDistinctive: true,
  },
  { brand: 'IWC', pattern: String.raw`(\d{4})[-.]?(\d{2})`, prefix: 'IW' },
  {
    brand: 'Jaeger-LeCoultre',
    pattern: String.raw`Q?(\d{3})[. ]?([A-Z\d]\d)[. ]?(\d[A-Z\d])`,
    prefix: 'Q',
  },
  {
    brand: 'Patek Philippe',
    pattern: String.raw`(\d{4}(?:/\d{1,4})?[AGJPRT]{1,2})(?:[- ](\d{3}))?`,
    separator: '-',
  },
  {
    brand: 'Audemars Piguet',
    pattern: String.raw`(\d{5}[A-Z]{2})(?:[. ]?([A-Z0]{2})[. ]?([A-Z\d]\d{3}[A-Z]{2})[. ]?(\d{2}))?`,
    separator: '.',
  },
  { brand: 'Cartier', pattern: String.raw`(?:CR)?(W[A-Z\d]{3}\d[A-Z\d]{3}|[BN]\d{7})` },
  {
    brand: 'TAG Heuer',
    pattern: String.raw`([CW][A-Z]{1,2}\d[A-Z\d]{3})(?:[-. ]?([BFE][A-Z]\d{4}))?`,
    separator: '.',
  },
  { brand: 'Breitling', pattern: String.raw`([A-Z][A-Z\d]\d{4}[A-Z\d]{2}1[A-Z]\d[A-Z]\d)` },
  {
    brand: 'Longines',
    pattern: String.raw`(L\d)[. ]?(\d{3})[. ]?(\d)[. ]?(\d{2})[. ]?([A-Z\d])`,
    separator: '.',
  },
  {
    brand: 'Tissot',
    pattern: String.raw`(T\d{3})[. ]?(\d{3})[. ]?(\d{2})[. ]?(\d{3})[. ]?(\d{2})`,
    separator: '.',
  },
  {
    brand: 'Vacheron Constantin',
    pattern: String.raw`(\d{4}[A-Z\d])[-/. ]{0,3}([A-Z\d]\d\d[A-Z])[-/. ]{0,3}([A-Z\d]\d{3})`,
    separator: '-',
  },
  {
    brand: 'Zenith',
    pattern: String.raw`(\d\d)[-. ]([A-Z\d]\d{3})[-. ](\d{3,4}(?:-\d)?)[-/. ]{1,3}(\d\d)[-. ]?([A-Z]\d{3,4})`,
    separator: '.',
  },
  {
    brand: 'Oris',
    pattern: String.raw`(?:01[-. ]?)?(\d{3})[-. ]?(\d{4})[-. ]?(\d{4})(?:[- ]{0,3}(07)[-. ]?(\d)[-. ]?(\d\d)[-. ]?(\d\d[A-Z]{0,5}))?`,
    prefix: '01 ',
    separator: ' ',
  },
  { brand: 'A. Lange & Söhne', pattern: String.raw`(\d{3})\.(\d{3})[A-Z]{0,2}`, separator: '.' },
  {
    brand: 'Richard Mille',
    pattern: String.raw`RM[- ]?0*(\d{1,3})(?:[- ](0\d))?`,
    prefix: 'RM ',
    paddedLength: 2,
    separator: '-',
  },
  { brand: 'Hamilton', pattern: String.raw`(H\d{8})` },
  { brand: 'Seiko', pattern: String.raw`(S[A-Z]{2,3}\d{2,3})(?:[JKP]\d?)?` },
  {
    brand: 'Casio',
    pattern: String.raw`([A-Z]{1,4})-([A-Z]{0,2}\d{2,4}[A-Z]{0,4})-(\d[A-Z\d]{0,4})`,
    separator: '-',
  },
];
