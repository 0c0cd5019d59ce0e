import type { CatalogSection } from './catalog-section';

export const OTHER_SNEAKERS: CatalogSection = {
  adidas: {
    'Yeezy Boost 350 V2': [
      ['Zebra', 'white black', 'CP9654'],
      ['Bred', 'black red', 'CP9652'],
      ['Beluga', 'gray orange', 'BB1826'],
      ['Beluga 2.0', 'gray', 'AH2203'],
      ['Cream White', 'white', 'CP9366'],
      ['Blue Tint', 'gray blue', 'B37571'],
      ['Static', 'white gray'],
      ['Black', 'black', 'FU9006'],
      ['Oreo', 'black white'],
      ['Sesame', 'beige gray'],
      ['Butter', 'yellow'],
      ['Clay', 'orange beige'],
      ['Onyx', 'black gray'],
      ['Bone', 'white'],
      ['Semi Frozen Yellow', 'yellow', 'B37572'],
    ],
    'Yeezy Boost 350': [
      ['Turtle Dove', 'gray white'],
      ['Pirate Black', 'black'],
      ['Moonrock', 'gray'],
      ['Oxford Tan', 'beige'],
    ],
    'Yeezy Boost 700': [
      ['Wave Runner', 'gray blue orange', 'B75571'],
      ['Mauve', 'brown gray'],
      ['Inertia', 'gray blue'],
      ['Utility Black', 'black'],
    ],
    'Yeezy Boost 750': [['Triple Black', 'black']],
    'Yeezy 500': [
      ['Blush', 'beige'],
      ['Utility Black', 'black'],
    ],
    'Yeezy Slide': [
      ['Onyx', 'black'],
      ['Bone', 'beige'],
      ['Pure', 'beige'],
    ],
    'Yeezy Foam Runner': [
      ['Onyx', 'black'],
      ['Sand', 'beige'],
      ['Ararat', 'white'],
    ],
    'Samba OG': [
      ['Cloud White', 'white black gray', 'B75806'],
      ['Core Black', 'black white brown', 'B75807'],
      ['Wales Bonner Silver', 'silver white'],
    ],
    Gazelle: [
      ['Core Black', 'black white'],
      ['Collegiate Navy', 'blue white'],
      ['Scarlet', 'red white'],
    ],
    'Handball Spezial': [
      ['Light Blue', 'blue white brown'],
      ['Night Indigo', 'blue brown'],
    ],
    'Campus 00s': [
      ['Core Black', 'black white', 'HQ8708'],
      ['Grey White', 'gray white'],
      ['Dark Green', 'green white', 'H03472'],
    ],
    'Stan Smith': [['White Green', 'white green', 'M20324']],
    Superstar: [['White Black', 'white black', 'EG4958']],
    'Forum Low': [
      ['White Royal Blue', 'white blue'],
      ['Bad Bunny First Cafe', 'brown'],
    ],
    Ultraboost: [
      ['Triple White', 'white'],
      ['Core Black', 'black white'],
    ],
    'NMD R1': [
      ['OG', 'black red blue'],
      ['Triple Black', 'black'],
    ],
    'SL 72': [['Blue', 'blue white']],
  },
  'New Balance': {
    '550': [
      ['White Green', 'white green', 'BB550WT1'],
      ['White Grey', 'white gray'],
      ['White Red', 'white red'],
      ['Aimé Leon Dore Green', 'white green'],
    ],
    '530': [['White Silver Navy', 'white silver blue']],
    '574': [
      ['Grey', 'gray', 'ML574EGG'],
      ['Navy', 'blue'],
    ],
    '990v3': [
      ['Grey', 'gray'],
      ['JJJJound Olive', 'green'],
    ],
    '990v4': [['Grey', 'gray', 'M990GL4']],
    '990v5': [['Grey', 'gray', 'M990GL5']],
    '990v6': [
      ['Grey', 'gray'],
      ['Action Bronson Baklava', 'green brown blue'],
    ],
    '991': [['Grey', 'gray']],
    '992': [['Grey', 'gray']],
    '993': [['Grey', 'gray']],
    '2002R': [
      ['Protection Pack Rain Cloud', 'gray', 'M2002RDA'],
      ['Protection Pack Phantom', 'black gray'],
    ],
    '1906R': [['Silver Metallic', 'silver white']],
    '9060': [
      ['Sea Salt', 'white beige'],
      ['Rain Cloud', 'gray'],
    ],
    '327': [['Casablanca Green', 'white green']],
  },
  ASICS: {
    'Gel-Kayano 14': [
      ['White Midnight', 'white silver blue'],
      ['Cream Black', 'beige silver black'],
      ['JJJJound Silver', 'silver white'],
    ],
    'Gel-Lyte III': [['Salmon Toe', 'blue pink']],
    'Gel-1130': [['White Pure Silver', 'white silver']],
    'Gel-NYC': [['Cream Oyster Grey', 'beige gray']],
  },
  'Onitsuka Tiger': {
    'Mexico 66': [
      ['Yellow Black', 'yellow black'],
      ['Birch Peacoat', 'beige blue'],
    ],
  },
  Converse: {
    'Chuck 70 High': [
      ['Black', 'black white'],
      ['Parchment', 'beige'],
      ['Comme des Garçons Play', 'black white red'],
    ],
    'Chuck Taylor All Star': [
      ['Black', 'black white'],
      ['Optical White', 'white'],
    ],
    'One Star': [['Black', 'black white']],
  },
  Vans: {
    'Old Skool': [['Black White', 'black white']],
    'Sk8-Hi': [['Black White', 'black white']],
    'Slip-On': [['Checkerboard', 'black white']],
  },
  Puma: {
    'Suede Classic': [['Black White', 'black white']],
    Speedcat: [
      ['Red White', 'red white'],
      ['Black White', 'black white'],
    ],
    Palermo: [],
  },
  Reebok: {
    'Club C 85': [['White Green', 'white green']],
    'Question Mid': [['Red Toe', 'white red']],
    'Instapump Fury': [['Citron', 'yellow black red']],
  },
  Salomon: {
    'XT-6': [
      ['Black Phantom', 'black'],
      ['White Lunar Rock', 'white silver'],
    ],
  },
  Saucony: {
    'Shadow 6000': [],
  },
  Hoka: {
    'Clifton 9': [],
    'Bondi 8': [],
  },
  Balenciaga: {
    'Triple S': [
      ['Triple Black', 'black'],
      ['White', 'white'],
    ],
    Track: [['Black', 'black']],
    'Speed Trainer': [['Black White', 'black white']],
  },
  'Alexander McQueen': {
    'Oversized Sneaker': [['White Black', 'white black']],
  },
  'Common Projects': {
    'Achilles Low': [['White', 'white']],
  },
  'Golden Goose': {
    'Super-Star': [],
  },
  'Maison Margiela': {
    'Replica Sneaker': [['White Grey', 'white gray brown']],
  },
  Gucci: {
    Ace: [['White', 'white green red']],
  },
  Dior: {
    'B23 High': [['Oblique', 'white black']],
    B22: [],
  },
  'Louis Vuitton': {
    'LV Trainer': [],
  },
  'Rick Owens': {
    Geobasket: [['Black Milk', 'black white']],
  },
  BAPE: {
    'Bape Sta': [],
  },
};
