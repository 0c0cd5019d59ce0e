import { createVocabularyFinder, listDistinctValues, tokenizeText } from './tokens';

/** Basic colors with their shades and their names in the languages of the large marketplaces. */
const COLOR_PHRASES = {
  black: `black, blk, noir, noire, schwarz, nero, nera, negro, negra, zwart, preto, czarny, czarne,
    svart, ブラック, 黒`,
  white: `white, wht, blanc, blanche, weiss, bianco, bianca, blanco, blanca, wit, branco, bialy, hvid,
    vit, ホワイト, 白`,
  gray: `gray, grey, gris, grau, grigio, grijs, cinza, cinzento, szary, anthracite, anthrazit,
    antracite, antracita, antraciet, charcoal, graphite, グレー`,
  silver: 'silver, argent, argente, silber, argento, plata, plateado, zilver, prata, シルバー',
  gold: 'gold, golden, dore, oro, dorado, goud, dourado, ゴールド',
  beige: 'beige, cream, ivory, ecru, sand, taupe, nude, creme, ベージュ',
  brown: `brown, tan, camel, chocolate, cognac, marron, brun, braun, marrone, bruin, castanho,
    ブラウン`,
  red: `red, crimson, scarlet, burgundy, maroon, bordeaux, rouge, rot, rosso, rossa, rojo, roja, rood,
    vermelho, レッド, 赤`,
  orange: 'orange, arancione, arancio, naranja, oranje, laranja, オレンジ',
  yellow: 'yellow, jaune, gelb, giallo, amarillo, geel, amarelo, イエロー',
  green: 'green, olive, khaki, vert, verte, grun, gruen, verde, groen, グリーン, 緑',
  blue: `blue, navy, turquoise, teal, bleu, bleue, blau, blu, azzurro, azul, blauw, turkis, turchese,
    turquesa, ブルー, 青`,
  purple: 'purple, violet, lilac, lavender, lila, viola, morado, violeta, paars, roxo, パープル',
  pink: 'pink, fuchsia, rose, rosa, roze, ピンク',
  multicolor: 'multicolor, multicolour, multi color, multi colour, multicolore, mehrfarbig',
};

export type ColorName = keyof typeof COLOR_PHRASES;

export const COLOR_NAMES = Object.keys(COLOR_PHRASES) as ColorName[];

export const findColorPhrases = createVocabularyFinder<ColorName>(COLOR_PHRASES);

/** Basic colors in order of appearance: "Navy/Blanc" gives blue and white. */
export function findColors(text: string): ColorName[] {
  return listDistinctValues(findColorPhrases(tokenizeText(text)));
}
