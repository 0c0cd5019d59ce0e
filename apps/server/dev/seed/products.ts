import type { Category, Condition } from '@worthrobe/contract';
import type { IllustrationColors } from '../illustrations/render-illustration';

/** Which sample listings the market index gets for a product; see `listings.ts`. */
export type EvidenceProfile =
  | 'sales'
  | 'mostlyAsks'
  | 'limited'
  | 'unconfirmed'
  | 'converted'
  | 'stale'
  | 'otherSizes'
  | 'newOnly'
  | 'shop'
  | 'none';

export interface SampleProduct {
  name: string;
  brand: string;
  colorway: string | null;
  styleCode: string | null;
  category: Category;
  size: string | null;
  condition: Condition;
  /** A made-up figure in whole dollars, around which the sample prices lie. */
  value: number;
  evidence: EvidenceProfile;
  colors: IllustrationColors;
}

type ProductRow = [
  brand: string,
  name: string,
  colorway: string | null,
  styleCode: string | null,
  size: string | null,
  condition: Condition,
  value: number,
  evidence: EvidenceProfile,
  colors: string,
];

function defineProducts<Key extends string>(
  category: Category,
  rows: Record<Key, ProductRow>,
): Record<Key, SampleProduct> {
  const entries = Object.entries<ProductRow>(rows).map(([key, row]) => {
    const [brand, name, colorway, styleCode, size, condition, value, evidence, hexColors] = row;
    const colors = hexColors.split(' ').map((color) => `#${color}`);
    const identity = { brand, name, colorway, styleCode, category, size, condition };
    return [key, { ...identity, value, evidence, colors }];
  });
  return Object.fromEntries(entries) as Record<Key, SampleProduct>;
}

// prettier-ignore
export const SAMPLE_PRODUCTS = {
  ...defineProducts('sneakers', {
    chicago: ['Jordan', 'Air Jordan 1 Chicago', 'Lost and Found', 'DZ5485-612', 'US 10', 'new', 280, 'shop', 'C8202F EDE9E0 1B1B20'],
    universityBlue: ['Jordan', 'Air Jordan 1 University Blue', 'University Blue', '555088-134', 'US 10', 'new', 310, 'sales', '6FA8DC F4F1EA 1B1B20'],
    mocha: ['Jordan', 'Air Jordan 1 Dark Mocha', 'Dark Mocha', '555088-105', 'US 10', 'like_new', 330, 'sales', '6B4A36 EDE9E0 1B1B20'],
    pineGreen: ['Jordan', 'Air Jordan 1 Pine Green', 'Pine Green', '555088-030', 'US 10.5', 'new', 260, 'otherSizes', '17663C 26262C F4F1EA'],
    courtPurple: ['Jordan', 'Air Jordan 1 Court Purple', 'Court Purple', '555088-500', 'US 10', 'new', 235, 'sales', '5B34A6 F4F1EA 1B1B20'],
    travisScott: ['Jordan', 'Air Jordan 1 Travis Scott', 'Mocha', 'CD4487-100', 'US 10', 'new', 1650, 'sales', '5A4032 F0E9DA 2A211C'],
    bredFour: ['Jordan', 'Air Jordan 4 Bred', 'Bred', '308497-060', 'US 10', 'good', 390, 'newOnly', 'C8202F 2B2B31 8A8D93'],
    dunkSyracuse: ['Nike', 'Dunk Low Syracuse', 'Syracuse', 'CU1726-101', 'US 9.5', 'new', 190, 'limited', 'F26A21 F7F7F5 D9541A'],
    dunkKentucky: ['Nike', 'Dunk Low Kentucky', 'Kentucky', 'CU1726-100', 'US 9.5', 'new', 175, 'sales', '1F4FBF F7F7F5 183F99'],
    newBalance: ['New Balance', '550 White Green', 'White Green', 'BB550WT1', 'US 10', 'good', 70, 'sales', '2E6B4A F4F1EA C9CDD4'],
    mexico: ['Onitsuka Tiger', 'Mexico 66 Yellow', 'Yellow Black', null, 'US 9', 'like_new', 140, 'unconfirmed', '1B1B20 F2C230 2B2B31'],
  }),
  ...defineProducts('watch', {
    speedmaster: ['Omega', 'Speedmaster Moonwatch', 'Black', '310.30.42.50.01.002', '42 mm', 'good', 5800, 'converted', '16171B C9CDD4 24262C'],
    seamaster: ['Omega', 'Seamaster Diver 300M', 'Blue', '210.30.42.20.03.001', '42 mm', 'like_new', 4050, 'sales', '1C3F7A C9CDD4 16305E'],
    hulk: ['Rolex', 'Submariner Date Hulk', 'Green', '116610LV', '40 mm', 'like_new', 18_900, 'sales', '17663C C9CDD4 0F4D2C'],
    batman: ['Rolex', 'GMT-Master II Batman', 'Black', '126710BLNR', '40 mm', 'like_new', 16_400, 'mostlyAsks', '16171B C9CDD4 1F4FBF'],
    dayDate: ['Rolex', 'Day-Date 40', 'Green', '228238', '40 mm', 'like_new', 47_500, 'limited', '1F5A3D E0BC68 C9A24E'],
    blackBay: ['Tudor', 'Black Bay 58', 'Blue', 'M79030B-0001', '39 mm', 'good', 2900, 'sales', '20386B C9CDD4 1A2D57'],
    santos: ['Cartier', 'Santos Medium', 'Silver', 'WSSA0029', '35 mm', 'like_new', 6400, 'sales', '8A93A3 D5D8DE B7BCC5'],
    alpinist: ['Seiko', 'Prospex Alpinist', 'Green', 'SPB121', '39.5 mm', 'good', 480, 'stale', '1F5A3D C9CDD4 AEB3BC'],
    heirloom: ['Longines', 'Conquest, 1960s', null, null, null, 'fair', 900, 'none', '7A5A32 E0BC68 C9A24E'],
  }),
  ...defineProducts('bag', {
    birkin: ['Hermès', 'Birkin 30 Togo', 'Gold', null, '30', 'like_new', 21_500, 'mostlyAsks', 'B9763C A5642F E9C877'],
    kelly: ['Hermès', 'Kelly 28 Epsom', 'Red', null, '28', 'good', 14_200, 'sales', '8E1F35 741829 E9C877'],
    classicFlap: ['Chanel', 'Classic Flap Medium Caviar', 'Black', 'A01112', 'Medium', 'like_new', 7900, 'sales', '2B2B31 1F1F24 E9C877'],
    ladyDior: ['Dior', 'Lady Dior Medium Lambskin', 'Pink', null, 'Medium', 'good', 3300, 'limited', 'D99AA5 C4838F E9D9A8'],
    speedy: ['Louis Vuitton', 'Speedy 30 Monogram', 'Brown', 'M41108', '30', 'good', 880, 'sales', '5B3A22 C99A5B E9C877'],
    jodie: ['Bottega Veneta', 'Mini Jodie', 'Green', null, 'Mini', 'like_new', 1650, 'unconfirmed', '2E9A4E 25803F E9C877'],
    topHandle: ['Loewe', 'Top-handle bag', null, null, null, 'like_new', 1200, 'none', 'C48A4E AD733B E9C877'],
  }),
  ...defineProducts('jewelry', {
    trinity: ['Cartier', 'Trinity Ring', 'Gold', 'B4052700', '54', 'like_new', 1250, 'sales', 'E8B4A0 E0BC68 C9CDD4'],
    aquamarine: ['Tiffany & Co.', 'Soleste Aquamarine Ring', 'Blue', null, '6', 'good', 2300, 'limited', '9FDCEB D5D8DE B7BCC5'],
    alhambra: ['Van Cleef & Arpels', 'Vintage Alhambra Ring Malachite', 'Green', null, '52', 'like_new', 3450, 'sales', '1F8A5B E0BC68 C9A24E'],
    serpenti: ['Bulgari', 'Serpenti Viper Ring Rose Gold', 'Pink', null, '53', 'good', 2100, 'stale', 'F2C9D0 E8B4A0 CF9580'],
  }),
  ...defineProducts('apparel', {
    boxLogo: ['Supreme', 'Box Logo Hoodie FW21', 'Purple', null, 'L', 'new', 340, 'sales', '5E3A63 EDE5D2 472B4B'],
    varsity: ['Saint Laurent', 'Teddy Jacket Wool', 'Navy', null, '50', 'good', 1150, 'limited', '27407A EDE5D2 1A2A52'],
    maya: ['Moncler', 'Maya Down Jacket', 'Red', null, 'M', 'like_new', 820, 'sales', 'B3262E 8F1D24 1B1B20'],
  }),
  ...defineProducts('accessory', {
    triomphe: ['Celine', 'Triomphe Oval Sunglasses', 'Brown', null, null, 'like_new', 310, 'sales', '2B2420 9A5F2E E9C877'],
    millionaires: ['Louis Vuitton', '1.1 Millionaires Sunglasses', 'Black', 'Z1165W', null, 'good', 560, 'limited', '3A3F55 33333C E9C877'],
  }),
  ...defineProducts('other', {
    trunk: ['Goyard', 'Travel Trunk', null, null, null, 'like_new', 3800, 'none', '2F5D50 244A3F F4F1EA'],
  }),
};

export type ProductKey = keyof typeof SAMPLE_PRODUCTS;
