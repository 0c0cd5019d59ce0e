export const TOTAL_LABEL_PATTERN = /^((sub|grand )?totals?|sum)( (paid|spent|cost|value))?:?$/i;
const PLACEHOLDER_PATTERN = /^(-+|–|—|\?+|n\/?a|#n\/a|none|null|unknown|tbd)$/i;
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;
/** A spreadsheet drops leading zeros, rounds long numbers and reads "12E3" as an exponent. */
const ALTERED_NUMBER_PATTERN = /^(0\d+|\d{12,}|\d+e\d+)$/i;

function needsEscaping(text: string): boolean {
  const bareText = text.replace(/^'+/, '');
  return [FORMULA_PATTERN, ALTERED_NUMBER_PATTERN, PLACEHOLDER_PATTERN, TOTAL_LABEL_PATTERN].some(
    (pattern) => pattern.test(bareText),
  );
}

/** A leading apostrophe makes a spreadsheet keep the cell as text. */
export function escapeCellText(text: string): string {
  return needsEscaping(text) ? `'${text}` : text;
}

export function unescapeCellText(cell: string): string {
  return cell.startsWith("'") && needsEscaping(cell) ? cell.slice(1) : cell;
}

/** The cell's text, or "" for a placeholder such as "N/A". */
export function getCellText(cell = ''): string {
  return PLACEHOLDER_PATTERN.test(cell) ? '' : unescapeCellText(cell);
}
