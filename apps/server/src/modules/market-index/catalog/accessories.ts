import type { CatalogSection } from './catalog-section';

export const ACCESSORIES: CatalogSection = {
  Hermès: {
    'Carré 90 Scarf': [],
    Twilly: [],
    'Constance H Belt': [],
    'Oran Sandals': [],
    'Béarn Wallet': [],
  },
  'Louis Vuitton': {
    'Zippy Wallet': [],
    'Pocket Organizer': [],
    'LV Initiales Belt': [],
    '1.1 Millionaires Sunglasses': [],
  },
  Gucci: {
    'GG Marmont Belt': [],
    'Horsebit Loafers': [],
  },
  Chanel: {
    'Classic Card Holder': [],
    Slingbacks: [],
  },
  Burberry: {
    'Check Cashmere Scarf': [],
  },
  Goyard: {
    'Saint Sulpice Card Holder': [],
  },
  'Christian Louboutin': {
    'So Kate Pumps': [],
  },
  'Manolo Blahnik': {
    'Hangisi Pumps': [],
  },
  'Maison Margiela': {
    'Tabi Boots': [],
  },
  'Ray-Ban': {
    Wayfarer: [],
    Aviator: [],
  },
  Rimowa: {
    'Original Cabin': [],
  },
  Montblanc: {
    'Meisterstück 149': [],
  },
};
