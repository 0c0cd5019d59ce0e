import { createVocabularyFinder, listDistinctValues, tokenizeText } from './tokens';

/** Basic colors in the languages of the large marketplaces. */
export const COLOR_PHRASES = {
  black: `black, blk, noir, noire, schwarz, nero, nera, negro, negra, zwart, preto, czarny, czarne,
    svart, ブラック, 黒`,
  white: `white, wht, blanc, blanche, weiss, bianco, bianca, blanco, blanca, wit, branco, bialy, biale,
    hvid, vit, ホワイト, 白`,
  gray: 'gray, grey, gris, grau, grigio, grijs, cinza, cinzento, szary, szare, グレー',
  silver: `silver, argent, argente, silber, argento, plata, plateado, zilver, prata, srebrny, srebro,
    シルバー`,
  gold: 'gold, dore, oro, dorado, goud, dourado, zloty, zloto, ゴールド',
  beige: 'beige, bezowy, ベージュ',
  brown: 'brown, marron, brun, braun, marrone, bruin, castanho, brazowy, ブラウン',
  red: 'red, rouge, rot, rosso, rossa, rojo, roja, rood, vermelho, czerwony, czerwone, レッド, 赤',
  orange: 'orange, arancione, arancio, naranja, oranje, laranja, pomaranczowy, オレンジ',
  yellow: 'yellow, jaune, gelb, giallo, amarillo, geel, amarelo, zolty, イエロー',
  green: 'green, vert, verte, grun, gruen, verde, groen, zielony, zielone, グリーン, 緑',
  blue: 'blue, bleu, bleue, blau, blu, azul, blauw, niebieski, niebieskie, ブルー, 青',
  purple:
    'purple, violet, lila, viola, violetto, morado, violeta, paars, roxo, fioletowy, パープル',
  pink: 'pink, rose, rosa, roze, rozowy, rozowe, ピンク',
  multicolor: 'multicolor, multicolour, multi color, multi colour, multicolore, mehrfarbig',
};

export type ColorName = keyof typeof COLOR_PHRASES;

/** Shades by basic color. Translations follow a shade's name, each after a "|". */
export const SHADE_PHRASES: Partial<Record<ColorName, string>> = {
  gray: `anthracite|anthrazit|antracite|antracita|antraciet|antracyt, charcoal,
    graphite|grafite|grafito|grafiet|grafit`,
  beige: 'cream|creme, ivory, ecru, sand, taupe, nude',
  brown: 'tan, camel, chocolate, cognac',
  red: 'crimson|carmin|cremisi|carmesi|karmozijn|karminrot, scarlet, burgundy|bordeaux, maroon',
  yellow: 'volt',
  green: 'olive|oliva, khaki, jade|giada',
  blue: `navy|granatowy|marino, teal, azzurro, turquoise|turq|turkis|turchese|turquesa|turkusowy,
    obsidian|obsidienne|ossidiana|obsidiana|obsydian`,
  purple: 'lilac, lavender, grape|uva',
  pink: 'fuchsia',
};

const COLOR_NAMES = Object.keys(COLOR_PHRASES) as ColorName[];

const findColorPhrases = createVocabularyFinder<ColorName>(
  Object.fromEntries(
    COLOR_NAMES.map((color) => [
      color,
      [COLOR_PHRASES[color], SHADE_PHRASES[color]?.replaceAll('|', ',') ?? []].flat().join(','),
    ]),
  ),
);

/** Basic colors in order of appearance: "Navy/Blanc" gives blue and white. */
export function findColors(text: string): ColorName[] {
  return listDistinctValues(findColorPhrases(tokenizeText(text)));
}
