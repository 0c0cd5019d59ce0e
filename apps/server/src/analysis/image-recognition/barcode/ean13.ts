// The EAN-13 symbology, which includes UPC-A. A module is the width of the thinnest bar: 1 is ink.

export const MODULE_COUNT = 95;
/** The part of each quiet zone that belongs to a guard's segment. */
export const GUARD_MARGIN_MODULE_COUNT = 3;

export interface BarSymbol {
  modules: string;
  digit: string;
  /** In the left half, the digit's number set: L or G. */
  numberSet: string;
}

/** A guard or a digit: one of `symbols`, between the two modules that every barcode has there. */
export interface Segment {
  moduleBefore: string;
  symbols: BarSymbol[];
  moduleAfter: string;
}

const L_MODULES =
  '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(' ');
const R_MODULES = L_MODULES.map((modules) =>
  modules.replace(/./g, (bit) => (bit === '0' ? '1' : '0')),
);
const G_MODULES = R_MODULES.map((modules) => modules.split('').reverse().join(''));

/** The first digit has no bars: it is the index of the left half's number sets in this list. */
const NUMBER_SET_SEQUENCES =
  'LLLLLL LLGLGG LLGGLG LLGGGL LGLLGG LGGLLG LGGGLL LGLGLG LGLGGL LGGLGL'.split(' ');

function listDigitSymbols(modulesByDigit: readonly string[], numberSet: string): BarSymbol[] {
  return modulesByDigit.map((modules, digit) => ({ modules, digit: String(digit), numberSet }));
}

function createGuard(moduleBefore: string, modules: string, moduleAfter: string): Segment {
  return { moduleBefore, symbols: [{ modules, digit: '', numberSet: '' }], moduleAfter };
}

const LEFT_DIGIT: Segment = {
  moduleBefore: '1',
  symbols: [...listDigitSymbols(L_MODULES, 'L'), ...listDigitSymbols(G_MODULES, 'G')],
  moduleAfter: '0',
};
const RIGHT_DIGIT: Segment = {
  moduleBefore: '0',
  symbols: listDigitSymbols(R_MODULES, ''),
  moduleAfter: '1',
};
const GUARD_MARGIN = '0'.repeat(GUARD_MARGIN_MODULE_COUNT);

export const SEGMENTS: readonly Segment[] = [
  createGuard('00', `${GUARD_MARGIN}101`, '0'),
  ...Array<Segment>(6).fill(LEFT_DIGIT),
  createGuard('1', '01010', '1'),
  ...Array<Segment>(6).fill(RIGHT_DIGIT),
  createGuard('0', `101${GUARD_MARGIN}`, '00'),
];

/** The 13 digits, or null for number sets that encode no first digit. The check digit is not verified. */
export function toDigits(symbols: readonly BarSymbol[]): string | null {
  const numberSets = symbols.map(({ numberSet }) => numberSet).join('');
  const firstDigit = NUMBER_SET_SEQUENCES.indexOf(numberSets);
  return firstDigit < 0 ? null : `${firstDigit}${symbols.map(({ digit }) => digit).join('')}`;
}
