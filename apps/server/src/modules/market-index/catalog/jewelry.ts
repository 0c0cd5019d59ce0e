import type { CatalogSection } from './catalog-section';

export const JEWELRY: CatalogSection = {
  Cartier: {
    'Love Bracelet': [
      ['Yellow Gold', 'gold'],
      ['Rose Gold', 'gold pink'],
      ['White Gold', 'silver'],
    ],
    'Love Ring': [
      ['Yellow Gold', 'gold'],
      ['Rose Gold', 'gold pink'],
      ['White Gold', 'silver'],
    ],
    'Love Necklace': [],
    'Juste un Clou Bracelet': [
      ['Yellow Gold', 'gold'],
      ['Rose Gold', 'gold pink'],
      ['White Gold', 'silver'],
    ],
    'Juste un Clou Ring': [],
    'Trinity Ring': [],
    'Clash Ring': [],
    'Panthère Ring': [],
  },
  'Van Cleef & Arpels': {
    'Vintage Alhambra Bracelet': [
      ['Mother-of-Pearl', 'white gold'],
      ['Onyx', 'black gold'],
      ['Malachite', 'green gold'],
      ['Carnelian', 'red gold'],
      ['Blue Agate', 'blue gold'],
    ],
    'Vintage Alhambra Pendant': [
      ['Mother-of-Pearl', 'white gold'],
      ['Onyx', 'black gold'],
      ['Malachite', 'green gold'],
    ],
    'Vintage Alhambra Earrings': [],
    'Sweet Alhambra Pendant': [],
    'Magic Alhambra Necklace': [],
    'Perlée Bracelet': [],
    'Frivole Earrings': [],
  },
  'Tiffany & Co.': {
    'T Wire Bracelet': [],
    'T Smile Pendant': [],
    'HardWear Link Necklace': [],
    'Lock Bangle': [],
    'Return to Tiffany Heart Tag Bracelet': [],
    'Elsa Peretti Bone Cuff': [],
    'Elsa Peretti Open Heart Pendant': [],
    'Diamonds by the Yard Necklace': [],
    'Knot Ring': [],
  },
  Bulgari: {
    'B.zero1 Ring': [],
    'Serpenti Viper Bracelet': [],
    'Serpenti Viper Ring': [],
    "Divas' Dream Necklace": [],
  },
  Hermès: {
    'Clic H Bracelet': [
      ['Noir', 'black gold'],
      ['Blanc', 'white gold'],
      ['Orange', 'orange gold'],
    ],
    'Collier de Chien Bracelet': [],
    "Chaîne d'Ancre Bracelet": [],
  },
  Chanel: {
    'Coco Crush Ring': [],
    'CC Earrings': [],
    'CC Brooch': [],
  },
  'David Yurman': {
    'Cable Bracelet': [],
    'Albion Ring': [],
  },
  'Chrome Hearts': {
    'Cemetery Ring': [],
    'Forever Ring': [],
    'Cross Pendant': [],
    'Paper Chain Bracelet': [],
  },
  Chopard: {
    'Happy Diamonds Pendant': [],
    'Ice Cube Ring': [],
  },
  Messika: {
    'Move Bracelet': [],
  },
  Boucheron: {
    'Quatre Ring': [],
  },
  Mikimoto: {
    'Akoya Pearl Necklace': [],
  },
  'Vivienne Westwood': {
    'Bas Relief Pearl Choker': [],
  },
};
