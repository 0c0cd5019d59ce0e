import type { CatalogSection } from './catalog-section';

export const JEWELRY: CatalogSection = {
  Cartier: {
    'Love Bracelet': [
      ['Yellow Gold', 'gold'],
      ['Yellow Gold B6035517', 'gold', 'B6035517'],
      ['Rose Gold', 'gold pink'],
      ['Rose Gold B6035617', 'gold pink', 'B6035617'],
      ['White Gold', 'silver'],
      ['White Gold B6035417', 'silver', 'B6035417'],
      ['Small Yellow Gold B6047517', 'gold', 'B6047517'],
      ['Small Rose Gold B6047317', 'gold pink', 'B6047317'],
      ['Small White Gold B6047417', 'silver', 'B6047417'],
    ],
    'Love Ring': [
      ['Yellow Gold', 'gold'],
      ['Yellow Gold B4084600', 'gold', 'B4084600'],
      ['Rose Gold', 'gold pink'],
      ['Rose Gold B4084800', 'gold pink', 'B4084800'],
      ['White Gold', 'silver'],
      ['White Gold B4084700', 'silver', 'B4084700'],
    ],
    'Love Necklace': [],
    'Juste un Clou Bracelet': [
      ['Yellow Gold', 'gold'],
      ['Yellow Gold B6048217', 'gold', 'B6048217'],
      ['Rose Gold', 'gold pink'],
      ['Rose Gold B6048117', 'gold pink', 'B6048117'],
      ['White Gold', 'silver'],
      ['White Gold B6048317', 'silver', 'B6048317'],
      ['Small Yellow Gold B6062617', 'gold', 'B6062617'],
      ['Small Rose Gold B6062517', 'gold pink', 'B6062517'],
    ],
    'Juste un Clou Ring': [
      ['Yellow Gold B4092600', 'gold', 'B4092600'],
      ['Rose Gold B4092500', 'gold pink', 'B4092500'],
      ['White Gold B4099200', 'silver', 'B4099200'],
      ['Small Yellow Gold B4225900', 'gold', 'B4225900'],
      ['Small Rose Gold B4225800', 'gold pink', 'B4225800'],
      ['Small White Gold B4226000', 'silver', 'B4226000'],
    ],
    'Trinity Ring': [
      ['Classic B4052700', 'gold silver pink', 'B4052700'],
      ['Small B4086100', 'gold silver pink', 'B4086100'],
    ],
    'Clash Ring': [],
    'Panthère Ring': [],
    'Love Wedding Band': [
      ['Yellow Gold B4085000', 'gold', 'B4085000'],
      ['Rose Gold B4085200', 'gold pink', 'B4085200'],
      ['White Gold B4085100', 'silver', 'B4085100'],
    ],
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
