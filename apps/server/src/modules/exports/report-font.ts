import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { formatCount } from '@worthrobe/valuation';
import { create as createFont, type Font } from 'fontkit';

// PDF's built-in fonts cover Western European text only.
const resolveFile = createRequire(import.meta.url).resolve;
export const FONT_PATHS = {
  regular: resolveFile('@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf'),
  bold: resolveFile('@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf'),
};

/** The family's weights all have the same characters. */
const font = createFont(readFileSync(FONT_PATHS.regular)) as Font;

/** Stands for one missing character. Stored text never holds NUL. */
const MISSING_MARK = '\0';
const MISSING_RUN_PATTERN = /\0(?: *\0)*/g;

function hasGlyphs(text: string): boolean {
  return [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

function toPrintableCharacter(character: string): string {
  if (hasGlyphs(character)) return character;
  if (/\s/.test(character)) return ' ';
  if (character === '₩') return 'KRW ';
  // Full-width letters and digits, as in a serial number typed on a Japanese keyboard.
  const plainForm = character.normalize('NFKC');
  return hasGlyphs(plainForm) ? plainForm : MISSING_MARK;
}

/** PDFKit draws an empty box for a character that the font lacks, so this says what is left out. */
export function toPrintableText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^ -~]/gu, toPrintableCharacter)
    .replace(
      MISSING_RUN_PATTERN,
      (run) => `[${formatCount(run.replaceAll(' ', '').length, 'character')} not printed]`,
    );
}
