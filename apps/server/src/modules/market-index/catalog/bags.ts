import type { CatalogSection } from './catalog-section';

export const BAGS: CatalogSection = {
  Hermès: {
    'Birkin 25': [
      ['Noir', 'black'],
      ['Gold', 'brown'],
      ['Etoupe', 'gray brown'],
      ['Craie', 'white beige'],
      ['Rose Sakura', 'pink'],
    ],
    'Birkin 30': [
      ['Noir', 'black'],
      ['Gold', 'brown'],
      ['Etoupe', 'gray brown'],
      ['Orange', 'orange'],
      ['Rouge Casaque', 'red'],
    ],
    'Birkin 35': [
      ['Noir', 'black'],
      ['Gold', 'brown'],
      ['Etoupe', 'gray brown'],
    ],
    'Kelly 25': [
      ['Noir', 'black'],
      ['Gold', 'brown'],
      ['Etoupe', 'gray brown'],
    ],
    'Kelly 28': [
      ['Noir', 'black'],
      ['Gold', 'brown'],
      ['Etoupe', 'gray brown'],
    ],
    'Kelly 32': [],
    'Mini Kelly 20': [
      ['Noir', 'black'],
      ['Gold', 'brown'],
    ],
    'Constance 18': [
      ['Noir', 'black'],
      ['Gold', 'brown'],
    ],
    'Constance 24': [],
    'Evelyne 29': [],
    'Picotin 18': [],
    'Lindy 26': [],
    'Garden Party 36': [],
    'Bolide 27': [],
    'Herbag 31': [],
  },
  Chanel: {
    'Classic Flap Small': [
      ['Black', 'black'],
      ['Beige', 'beige'],
    ],
    'Classic Flap Medium': [
      ['Black', 'black'],
      ['Beige', 'beige'],
      ['White', 'white'],
      ['Red', 'red'],
      ['Pink', 'pink'],
    ],
    'Classic Flap Jumbo': [
      ['Black', 'black'],
      ['Beige', 'beige'],
    ],
    'Mini Flap': [['Black', 'black']],
    '2.55 Reissue': [['Black', 'black']],
    'Boy Bag': [['Black', 'black']],
    '19 Bag': [
      ['Black', 'black'],
      ['Caramel', 'brown'],
    ],
    '22 Bag': [['Black', 'black']],
    'Wallet on Chain': [['Black', 'black']],
    'Coco Handle': [],
    Gabrielle: [],
    'Deauville Tote': [],
    'Grand Shopping Tote': [],
  },
  'Louis Vuitton': {
    'Neverfull MM': [
      ['Monogram', 'brown'],
      ['Monogram M40995', 'brown', 'M40995'],
      ['Monogram M41178', 'brown', 'M41178'],
      ['Monogram M46975', 'brown', 'M46975'],
      ['Monogram M46987', 'brown', 'M46987'],
      ['Monogram M40156', 'brown', 'M40156'],
      ['Damier Ebene', 'brown'],
      ['Damier Ebene N41358', 'brown', 'N41358'],
      ['Damier Ebene N51105', 'brown', 'N51105'],
      ['Damier Azur', 'white gray'],
    ],
    'Neverfull GM': [
      ['Monogram', 'brown'],
      ['Monogram M41180', 'brown', 'M41180'],
      ['Damier Ebene', 'brown'],
      ['Damier Ebene N41357', 'brown', 'N41357'],
    ],
    'Speedy 25': [
      ['Monogram', 'brown'],
      ['Damier Ebene', 'brown'],
    ],
    'Speedy 30': [
      ['Monogram', 'brown'],
      ['Monogram M41108', 'brown', 'M41108'],
      ['Monogram M41526', 'brown', 'M41526'],
      ['Damier Ebene', 'brown'],
      ['Damier Ebene N41531', 'brown', 'N41531'],
      ['Damier Azur', 'white gray'],
    ],
    'Alma BB': [
      ['Monogram', 'brown'],
      ['Monogram M53152', 'brown', 'M53152'],
      ['Damier Ebene', 'brown'],
      ['Epi Noir', 'black'],
    ],
    'Keepall 55': [
      ['Monogram', 'brown'],
      ['Monogram Eclipse', 'black gray'],
    ],
    'Keepall 50': [],
    'Pochette Métis': [
      ['Monogram', 'brown'],
      ['Monogram M44875', 'brown', 'M44875'],
      ['Monogram Reverse M41465', 'brown', 'M41465'],
      ['Monogram Empreinte M41487', 'black', 'M41487'],
    ],
    'Pochette Accessoires': [['Monogram', 'brown']],
    'Multi Pochette': [['Accessoires M44813', 'brown', 'M44813']],
    OnTheGo: [],
    Capucines: [],
    'Petite Malle': [],
    'Palm Springs Mini': [['Monogram M41562', 'brown', 'M41562']],
    Noé: [],
    'Keepall Bandoulière 55': [['Monogram M41414', 'brown', 'M41414']],
    'Keepall Bandoulière 45': [['Monogram Eclipse M40569', 'black gray', 'M40569']],
  },
  Dior: {
    'Lady Dior Medium': [
      ['Black', 'black'],
      ['Blush', 'pink'],
    ],
    'Lady Dior Mini': [],
    'Saddle Bag': [
      ['Oblique', 'blue beige'],
      ['Black', 'black'],
    ],
    'Book Tote': [['Oblique', 'blue beige']],
    '30 Montaigne': [],
  },
  Gucci: {
    'GG Marmont': [
      ['Black', 'black'],
      ['Dusty Pink', 'pink'],
    ],
    'Jackie 1961': [],
    Dionysus: [],
    'Horsebit 1955': [],
    Ophidia: [],
    'Soho Disco': [],
    'Bamboo 1947': [],
  },
  Prada: {
    'Re-Edition 2005': [['Black', 'black']],
    Galleria: [],
    Cleo: [],
  },
  'Saint Laurent': {
    Loulou: [],
    'Sac de Jour': [],
    Kate: [],
    'Le 5 à 7': [],
    Niki: [],
  },
  'Bottega Veneta': {
    Jodie: [],
    Cassette: [],
    Andiamo: [],
    'The Pouch': [],
  },
  Celine: {
    'Luggage Tote': [],
    Triomphe: [],
    'Classic Box': [],
    'Belt Bag': [],
  },
  Fendi: {
    Baguette: [],
    Peekaboo: [],
  },
  Loewe: {
    Puzzle: [],
    Flamenco: [],
    Hammock: [],
  },
  Balenciaga: {
    'City Bag': [],
    Hourglass: [],
    'Le Cagole': [],
  },
  Goyard: {
    'Saint Louis': [],
    Artois: [],
  },
  Chloé: {
    Marcie: [],
    Paddington: [],
  },
  'Miu Miu': {
    Wander: [],
    Arcadie: [],
  },
  Jacquemus: {
    'Le Chiquito': [],
    'Le Bambino': [],
  },
  'The Row': {
    Margaux: [],
  },
  Mulberry: {
    Bayswater: [],
  },
  Givenchy: {
    Antigona: [],
  },
  Coach: {
    Tabby: [],
  },
  Telfar: {
    'Shopping Bag': [],
  },
  Longchamp: {
    'Le Pliage': [],
  },
};
