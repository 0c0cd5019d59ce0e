import type { CatalogSection } from './catalog-section';

export const OTHER_SNEAKERS: CatalogSection = {
  'New Balance': {
    '327': [['Casablanca Green', 'white green']],
    '530': [['White Silver Navy', 'white silver blue', 'MR530SG']],
    '550': [
      ['White Green', 'white green', 'BB550WT1'],
      ['White Grey', 'white gray', 'BB550PB1'],
      ['White Red', 'white red'],
      ['Aimé Leon Dore Green', 'white green'],
      ['White Black', 'white black', 'BB550HA1'],
      ['UNC', 'white blue'],
      ['Sea Salt Burgundy', 'white red'],
    ],
    '574': [
      ['Grey', 'gray'],
      ['Grey 2018', 'gray', 'ML574EGG'],
      ['Navy', 'blue'],
    ],
    '991': [['Grey', 'gray']],
    '992': [
      ['Grey', 'gray'],
      ['Grey 2020', 'gray', 'M992GR'],
    ],
    '993': [['Grey', 'gray', 'MR993GL']],
    '9060': [
      ['Sea Salt', 'white beige', 'U9060ECA'],
      ['Rain Cloud', 'gray', 'U9060GRY'],
      ['Black Castlerock 2022', 'black gray', 'U9060BLK'],
      ['Triple Black', 'black', 'U9060BPM'],
      ['Quartz Grey', 'gray white', 'U9060HSA'],
      ['Mushroom', 'beige brown'],
      ['Joe Freshgoods Baby Shower Blue', 'blue'],
      ['Joe Freshgoods Penny Cookie Pink', 'pink'],
    ],
    '990v3': [
      ['Grey', 'gray'],
      ['Grey 2021', 'gray', 'M990GY3'],
      ['JJJJound Olive', 'green'],
      ['JJJJound Navy', 'blue'],
      ['Joe Freshgoods Outside Clothes', 'beige blue'],
    ],
    '990v4': [
      ['Grey', 'gray'],
      ['Grey 2016', 'gray', 'M990GL4'],
      ['Grey 2023', 'gray', 'U990GR4'],
    ],
    '990v5': [
      ['Grey', 'gray', 'M990GL5'],
      ["Grey Women's", 'gray'],
      ['Black', 'black gray'],
    ],
    '990v6': [
      ['Grey', 'gray', 'M990GL6'],
      ['Action Bronson Baklava', 'green brown blue'],
      ["Grey Women's", 'gray'],
      ['Black', 'black gray'],
      ['Action Bronson Lapis Lazuli', 'blue gray'],
    ],
    '2002R': [
      ['Protection Pack Rain Cloud', 'gray', 'M2002RDA'],
      ['Protection Pack Phantom', 'black gray', 'M2002RDB'],
      ['Protection Pack Sea Salt', 'white', 'M2002RDC'],
      ['Protection Pack Mirage Grey', 'gray'],
      ['Salehe Bembury Peace Be the Journey', 'orange blue'],
    ],
    '1906R': [
      ['Silver Metallic', 'silver white'],
      ['White Gold', 'white gold'],
    ],
    '1906D': [
      ['Protection Pack Castlerock', 'gray'],
      ['Protection Pack Triple Black', 'black'],
    ],
    '204L': [
      ['Mushroom Arid Stone', 'beige brown', 'U204LMMA'],
      ['Timberwolf Linen', 'beige'],
    ],
  },
  ASICS: {
    'Gel-Kayano 14': [
      ['White Midnight', 'white silver blue', '1202A056-109'],
      ['Cream Black', 'beige silver black'],
      ['JJJJound Silver', 'silver white'],
      ['Black Pure Silver', 'black silver', '1201A019-006'],
      ['JJJJound Silver Black', 'silver black'],
      ['JJJJound Silver White', 'silver white'],
      ['White Graphite Grey', 'white gray', '1203A537-110'],
    ],
    'Gel-Lyte III': [['Salmon Toe', 'blue pink']],
    'Gel-1130': [
      ['White Pure Silver', 'white silver'],
      ['Black Pure Silver', 'black silver', '1201A906-001'],
      ['White Clay Canyon', 'white brown', '1201A256-113'],
      ["White Pure Silver Women's", 'white silver'],
    ],
    'Gel-NYC': [
      ['Cream Oyster Grey', 'beige gray', '1201A789-103'],
      ['Graphite Grey Black', 'gray black', '1201A789-020'],
    ],
  },
  'Onitsuka Tiger': {
    'Mexico 66': [
      ['Yellow Black', 'yellow black'],
      ['Birch Peacoat', 'beige blue'],
      ['Kill Bill 2022', 'yellow black', '1183C102-751'],
    ],
  },
  Converse: {
    'Chuck 70 High': [
      ['Black', 'black white', '162050C'],
      ['Parchment', 'beige'],
      ['Comme des Garçons Play', 'black white red'],
      ['Comme des Garçons Play Black', 'black white red', '150204C'],
      ['Comme des Garçons Play White', 'white red', '150205C'],
      ['Off-White The Ten', 'white'],
    ],
    'Chuck Taylor All Star': [
      ['Black', 'black white'],
      ['Optical White', 'white'],
    ],
    'One Star': [['Black', 'black white']],
  },
  Vans: {
    'Old Skool': [['Black White', 'black white', 'VN000D3HY28']],
    'Sk8-Hi': [['Black White', 'black white', 'VN000D5IB8C']],
    'Slip-On': [['Checkerboard', 'black white', 'VN000EYEBWW']],
    'Knu Skool': [['Black White', 'black white', 'VN0009QC6BT']],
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
      ['Black Phantom', 'black', 'L41086600'],
      ['White Lunar Rock', 'white silver', 'L41252900'],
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
