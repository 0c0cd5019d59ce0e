const GTIN_LENGTH = 14;

/** A UPC, EAN or GTIN padded to 14 digits; null when its length or check digit is wrong. */
export function normalizeBarcode(barcode: string): string | null {
  const digits = barcode.replace(/[\s-]/g, '');
  if (!/^(?:\d{8}|\d{12,14})$/.test(digits) || /^0+$/.test(digits)) return null;

  const gtin = digits.padStart(GTIN_LENGTH, '0');
  const checksum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return checksum % 10 === 0 ? gtin : null;
}
