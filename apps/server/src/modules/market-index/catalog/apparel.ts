import type { CatalogSection } from './catalog-section';

export const APPAREL: CatalogSection = {
  Supreme: {
    'Box Logo Hoodie': [
      ['Heather Grey', 'gray red'],
      ['Black', 'black'],
      ['Red', 'red'],
      ['Navy', 'blue'],
    ],
    'Box Logo Crewneck': [
      ['Heather Grey', 'gray'],
      ['Black', 'black'],
    ],
    'Box Logo Tee': [
      ['White', 'white red'],
      ['Black', 'black'],
    ],
  },
  'The North Face': {
    '1996 Retro Nuptse Jacket': [['Black', 'black']],
    'Mountain Jacket': [],
    'Denali Jacket': [],
  },
  Moncler: {
    'Maya Jacket': [
      ['Black', 'black'],
      ['Navy', 'blue'],
    ],
  },
  'Canada Goose': {
    'Expedition Parka': [],
    'Chilliwack Bomber': [],
  },
  Burberry: {
    'Kensington Trench Coat': [
      ['Honey', 'beige'],
      ['Black', 'black'],
    ],
    'Chelsea Trench Coat': [],
  },
  "Arc'teryx": {
    'Alpha SV Jacket': [],
    'Beta AR Jacket': [],
    'Beta LT Jacket': [],
    'Atom Hoody': [],
  },
  'Stone Island': {
    'Crinkle Reps Jacket': [],
    'Ice Jacket': [],
    'Garment-Dyed Crewneck': [],
  },
  BAPE: {
    'Shark Hoodie': [],
  },
  'Fear of God': {
    'Essentials Hoodie': [],
  },
  Palace: {
    'Tri-Ferg Hoodie': [],
  },
  Stüssy: {
    '8 Ball Fleece': [],
  },
  'Off-White': {
    'Arrows Hoodie': [],
  },
  'Chrome Hearts': {
    'Horseshoe Hoodie': [],
  },
  'Max Mara': {
    'Teddy Bear Coat': [['Camel', 'brown']],
  },
  Chanel: {
    'Tweed Jacket': [],
  },
  'Saint Laurent': {
    'Teddy Jacket': [],
  },
  Barbour: {
    'Bedale Jacket': [],
  },
  Patagonia: {
    'Retro-X Fleece': [],
  },
  "Levi's": {
    '501 Jeans': [],
  },
  Carhartt: {
    'Detroit Jacket': [],
  },
  'Comme des Garçons': {
    'Play Heart Tee': [],
  },
  'Ralph Lauren': {
    'Polo Bear Sweater': [],
  },
  'Acne Studios': {
    'Velocite Jacket': [],
  },
};
