// Comma-separated phrases in the languages of the large marketplaces.

export const AUDIENCE_PHRASES = {
  men: `men, mens, man, mans, gents, gent, herren, herrenschuhe, herrenuhr, homme, hommes, uomo, hombre,
    heren, homem, meskie, meski, herre, herr, メンズ`,
  women: `women, womens, woman, womans, wmns, wms, ladies, damen, damenschuhe, damenuhr, femme, femmes,
    donna, mujer, dames, dame, mulher, damskie, damski, レディース`,
  kids: `kids, kid, youth, youths, junior, juniors, jr, gs, ps, td, bg, gg, grade school, preschool,
    toddler, infant, boys, girls, child, children, childrens, kinder, kinderschuhe, kinderen, enfant,
    enfants, bambino, bambini, ragazzo, ragazzi, nino, ninos, nina, dzieciece, dzieci`,
};

/** A key with a "+" stands for two values. */
export const MATERIAL_PHRASES = {
  steel: 'steel, stainless, stainless steel, oystersteel, edelstahl, stahl, acier, acciaio, acero',
  'yellow gold': 'yellow gold, gelbgold, or jaune, oro giallo, oro amarillo, yg',
  'rose gold': `rose gold, pink gold, red gold, everose, rosegold, rotgold, or rose, oro rosa,
    oro rose, rozowe zloto, rg`,
  'white gold': 'white gold, weissgold, or blanc, or gris, oro bianco, oro blanco, wg',
  'two tone': 'two tone, rolesor, bicolor',
  plated: 'gold plated, plated, vermeil, gold tone',
  'sterling silver': 'sterling silver, sterling',
  titanium: 'titanium, titan, titane, titanio',
  ceramic: 'ceramic, keramik, ceramique, ceramica',
  bronze: 'bronze, bronzo',
  diamond: 'diamond, diamonds, diamant, diamants, pave',
  leather: 'leather, leder, cuir, pelle, piel, cuero, leer, leren, skora, ltr, lthr',
  'leather+togo': 'togo',
  'leather+epsom': 'epsom',
  'leather+clemence': 'clemence, taurillon clemence',
  'leather+swift': 'swift leather',
  'leather+goatskin': 'goatskin, chevre',
  'leather+lambskin': 'lambskin',
  'leather+calfskin': 'calfskin, calf',
  'leather+caviar': 'caviar',
  platinum: 'platinum, platin, platine, platino',
  suede: 'suede, daim, wildleder, camoscio',
  canvas: 'canvas, cloth, toile',
  nylon: 'nylon',
  denim: 'denim',
  crocodile: 'crocodile, croc, croco, porosus, niloticus',
  alligator: 'alligator',
  ostrich: 'ostrich',
  lizard: 'lizard',
  python: 'python, snakeskin',
};

export const HARDWARE_PHRASES = {
  gold: 'gold hardware, ghw, gold tone hardware, gold plated hardware',
  'rose gold': 'rose gold hardware, rghw',
  silver: 'silver hardware, shw, silver tone hardware, palladium hardware, palladium, phw',
};

/** An altered piece has its model's code but not its price. Keyed by the user's words. */
export const ALTERATION_PHRASES = {
  Customized: 'custom, customs, customized, customised, hand painted, aftermarket, iced out',
  Signed: 'autographed, autograph, signed by, hand signed, game worn',
  'A factory sample': 'promo sample, sample pair, factory sample, player exclusive',
};

/** Words that sellers add or leave out without meaning another product. */
export const FILLER_PHRASES = `a, an, and, the, of, in, on, to, by, for, with, w, x, de, da, di, du,
  la, le, el, para, pour, per, fur, voor, und, et, y, e, con, avec, mit, aus, dla, do, s, air,
  retro, og, boost, originals, original, sportswear, unisex, edition, collection, model, style,
  color, colour, colorway, ref, reference, size, sz, us, uk, eu, new, brand new, nib, nwb, nwt,
  bnib, ds, deadstock, vnds, unworn, used, worn, pre owned, preowned, mint, near mint, like new,
  clean, excellent, great, good, very, condition, rare, authentic, genuine, official, box, no box,
  papers, full set, complete, receipt, tags, tag, warranty, dial, case, strap, 18k, 18kt, barely,
  super clean, best offer, obo, nice, perfect, release, new arrival, new arrivals, coleccion,
  kollektion, modele, running, training, basketball, football, soccer, athletic, casual, lifestyle,
  deportivas, wrist, 18ct, 14k, swiss,
  made, hardware, dust bag, dustbag, laces, extra laces`;

/** Words that start a shop's own text, after the product's name has ended. */
export const SHOP_PHRASES = `sale, for sale, buy, shop, store, online, cheap, clearance, discount,
  price, outlet, boutique, free shipping, fast shipping, fast ship, ships, shipping, in hand, in
  stock, kaufen, nur, sklep, footwear, obuwie, buty, zapatos, botas, sapatilhas, tenis, laufschuhe,
  laufschuh, hardloopschoenen, hardloopschoen, zegarek, relogio, automatikuhr, pre order, uhren,
  relojes, montres`;

/** Spellings of one word, keyed by the spelling that is compared. */
export const SYNONYM_PHRASES: Record<string, string> = {
  '2': 'ii, 2.0, 2pt0',
  '3': 'iii, 3.0',
  '4': 'iv, 4.0',
  '5': 'v, 5.0',
  '6': 'vi',
  '7': 'vii',
  '8': 'viii',
  '9': 'ix',
  '11': 'xi',
  '12': 'xii',
  '13': 'xiii',
  '14': 'xiv',
  high: 'hi, high top, high tops',
  low: 'lo, low top, low tops',
  mid: 'mid top',
  premium: 'prm',
  primeknit: 'pk',
  flyknit: 'fk',
  gtx: 'gore tex, goretex, g tx',
  nonreflective: 'non reflective',
  chronograph:
    'chronograph, chrono, chronographe, chronograf, chronograaf, cronografo, herrenchronograph',
  automatic: 'automatik, automatique, automatico, automatyczny, auto',
  quartz: 'quarz, quarzo, cuarzo',
  'jordan+1': 'aj1',
  'jordan+4': 'aj4',
  jordan: 'jordans',
  yeezy: 'yzy, yeezys',
  'force+1': 'af1, force one',
  boxlogo: 'box logo, bogo',
  woc: 'wallet on chain',
  beltbag: 'belt bag, bum bag, bumbag',
  fg: 'firm ground',
  sg: 'soft ground',
};

/** Category words that also tell models apart. */
export const MODEL_NOUNS = ['trainer', 'blazer', 'backpack', 'clutch', 'pochette', 'wallet'];

/** Words that mark a variant with its own price, wherever they stand in a title. */
export const VARIANT_WORDS: ReadonlySet<string> = new Set(
  'reflective reimagined golf sb'.split(' '),
);

/** Words of watch names that describe a type, and that many sellers leave out. */
export const WATCH_TYPE_WORDS: ReadonlySet<string> = new Set(
  `automatic quartz mechanical solar powered chronograph alarm analog analogue digital display radio
  controlled bluetooth limited classic lady vintage calibre m mm`.split(/\s+/),
);

/** Words of well-known sneaker model names. What follows them in a name is the colorway. */
export const SNEAKER_MODEL_WORDS: ReadonlySet<string> = new Set(
  `jordan yeezy dunk force max blazer presto cortez vapormax huarache foamposite one pegasus vomero kobe
  lebron zoom fly react waffle uptempo samba gazelle campus superstar stan smith forum spezial handball
  ultraboost ultra nmd slide foam runner rnnr gel kayano lyte nimbus nyc gt chuck taylor all star old
  skool sk8 era slip speedcat palermo clyde club shadow xt high mid low sb plus tn se sp qs nrg pro
  premium lx vintage flyknit primeknit gtx cmft protro indoor adv classic`.split(/\s+/),
);

/** Bag models that come in several sizes. */
export const SIZED_BAG_WORDS: ReadonlySet<string> = new Set(
  `birkin kelly constance lindy picotin evelyne bolide herbag speedy neverfull keepall alma onthego
  capucines flap timeless boy peekaboo puzzle luggage antigona marmont dionysus jackie jodie galleria
  loulou book saddle lady`.split(/\s+/),
);

export const BAG_SIZE_WORDS: ReadonlySet<string> = new Set(
  'nano micro mini small medium large jumbo maxi bb tpm pm mm gm'.split(' '),
);

/** Printed patterns, which take the place of a color. */
export const PATTERN_WORDS: ReadonlySet<string> = new Set(
  'monogram damier oblique zucca visetos goyardine'.split(' '),
);
