import type { ClosetChanges } from '@worthrobe/contract';
import type { NewAccount } from '../../src/modules/auth/accounts';
import { SEED_ACCOUNTS } from './accounts';
import type { ProductKey } from './products';

/** Amounts are in whole units of the currency. */
export interface SamplePiece {
  productKey: ProductKey;
  /** Days since the purchase, or since the piece joined the wishlist. */
  ageDays: number;
  /** Null is unknown; 0 is a gift. */
  paid: number | null;
  currency?: string;
  notes?: string;
  isWishlist?: boolean;
  sale?: { price: number; fees: number; ageDays: number };
}

export interface SampleCloset extends ClosetChanges {
  name: string;
  pieces: SamplePiece[];
}

export interface SampleCollection {
  account: NewAccount;
  closets: SampleCloset[];
}

function createOwned(
  productKey: ProductKey,
  paid: number | null,
  ageDays: number,
  details: Partial<SamplePiece> = {},
): SamplePiece {
  return { productKey, paid, ageDays, ...details };
}

function createWished(productKey: ProductKey, ageDays: number): SamplePiece {
  return { productKey, paid: null, ageDays, isWishlist: true };
}

function createPublicCollection(
  displayName: string,
  closet: Omit<SampleCloset, 'visibility'>,
): SampleCollection {
  const email = `${displayName.toLowerCase().replace(/\W+/g, '-')}@example.com`;
  return { account: { email, displayName }, closets: [{ ...closet, visibility: 'public' }] };
}

/** The accounts to sign in with. Each gets a year of history. */
export const SIGN_IN_COLLECTIONS: SampleCollection[] = [
  {
    account: SEED_ACCOUNTS.free,
    closets: [
      {
        name: 'My Closet',
        pieces: [
          createOwned('chicago', 200, 34, { notes: 'Deadstock, with the receipt in the box.' }),
          createOwned('speedmaster', 6400, 420, { notes: 'Full set. Serviced last spring.' }),
          createOwned('topHandle', 1150, 450),
          createOwned('aquamarine', 1900, 480),
          createOwned('universityBlue', 170, 500),
          createOwned('speedy', 690, 520),
          createOwned('boxLogo', 168, 560),
          createOwned('trinity', 0, 600, { notes: 'A birthday present.' }),
          createOwned('bredFour', 200, 640),
          createOwned('triomphe', 440, 680),
          createOwned('alpinist', 620, 720),
          createOwned('newBalance', null, 760),
          createOwned('courtPurple', 170, 700, { sale: { price: 290, fees: 34, ageDays: 96 } }),
          createOwned('dunkKentucky', 100, 610, { sale: { price: 215, fees: 26, ageDays: 180 } }),
          createOwned('maya', 1100, 800, { sale: { price: 840, fees: 105, ageDays: 380 } }),
          createWished('blackBay', 12),
          createWished('travisScott', 40),
          createWished('jodie', 75),
          createWished('alhambra', 130),
          createWished('varsity', 200),
        ],
      },
    ],
  },
  {
    account: SEED_ACCOUNTS.member,
    closets: [
      {
        name: 'My Closet',
        pieces: [
          createOwned('chicago', 200, 21),
          createOwned('speedmaster', 6400, 380),
          createOwned('kelly', 11_800, 400, { notes: 'With the strap, lock and keys.' }),
          createOwned('alhambra', 2950, 430),
          createOwned('hulk', 13_500, 460, { notes: 'Box and papers.' }),
          createOwned('topHandle', 1150, 490),
          createOwned('varsity', 1450, 150),
          createOwned('classicFlap', 6800, 540),
          createOwned('aquamarine', 1900, 580),
          createOwned('millionaires', 720, 260),
          createOwned('jodie', 2100, 620),
          createOwned('serpenti', 0, 660, { notes: 'An anniversary present.' }),
          createOwned('heirloom', null, 900, { notes: 'Inherited. Needs a service.' }),
          createOwned('trunk', 3600, 940),
          createOwned('speedy', 640, 800, { sale: { price: 910, fees: 120, ageDays: 120 } }),
          createOwned('seamaster', 4600, 880, { sale: { price: 4150, fees: 270, ageDays: 400 } }),
          createOwned('trinity', 980, 760, { sale: { price: 1300, fees: 90, ageDays: 45 } }),
          createWished('birkin', 8),
          createWished('batman', 30),
          createWished('santos', 90),
          createWished('ladyDior', 140),
        ],
      },
      {
        name: 'Sneaker Wall',
        visibility: 'public',
        pieces: [
          createOwned('travisScott', 1100, 6),
          createOwned('universityBlue', 170, 390),
          createOwned('mocha', 240, 430),
          createOwned('pineGreen', 170, 470),
          createOwned('dunkSyracuse', 230, 200),
          createOwned('bredFour', 200, 550),
          createOwned('mexico', 16_500, 590, { currency: 'JPY', notes: 'Bought in Tokyo.' }),
          createOwned('courtPurple', 170, 630, { sale: { price: 275, fees: 31, ageDays: 70 } }),
          createWished('dunkKentucky', 20),
        ],
      },
    ],
  },
  {
    account: SEED_ACCOUNTS.moderator,
    closets: [
      {
        name: 'My Closet',
        pieces: [
          createOwned('blackBay', 3150, 380),
          createOwned('mocha', 170, 60),
          createOwned('ladyDior', 2400, 440, { currency: 'EUR', notes: 'Bought in Paris.' }),
          createOwned('trinity', 1100, 480),
          createOwned('maya', 990, 520),
          createOwned('triomphe', 290, 240),
          createOwned('trunk', 3400, 600),
          createOwned('boxLogo', 168, 640, { sale: { price: 380, fees: 44, ageDays: 110 } }),
          createWished('santos', 25),
        ],
      },
    ],
  },
];

/** Other collectors, for Discover. */
export const PUBLIC_COLLECTIONS: SampleCollection[] = [
  createPublicCollection('Steel & Sapphire', {
    name: 'The Watch Box',
    showPnlPublic: true,
    pieces: [
      createOwned('dayDate', 41_000, 1),
      createOwned('batman', 10_700, 5),
      createOwned('seamaster', 4400, 11),
      createOwned('santos', 5900, 19),
      createOwned('alpinist', 520, 31),
    ],
  }),
  createPublicCollection('Deadstock Archive', {
    name: 'On Ice',
    showPnlPublic: true,
    pieces: [
      createOwned('universityBlue', 170, 0),
      createOwned('dunkSyracuse', 100, 4),
      createOwned('courtPurple', 170, 9),
      createOwned('boxLogo', 168, 14),
      createOwned('pineGreen', 190, 23),
    ],
  }),
  createPublicCollection('Top Handle Club', {
    name: 'Bags',
    pieces: [
      createOwned('kelly', 12_500, 2),
      createOwned('jodie', 1900, 7),
      createOwned('birkin', 16_800, 12),
      createOwned('ladyDior', 3600, 17),
      createOwned('classicFlap', 6500, 27),
    ],
  }),
  createPublicCollection('The Jewel Case', {
    name: 'Rings and Things',
    pieces: [
      createOwned('alhambra', 3100, 3),
      createOwned('triomphe', 420, 8),
      createOwned('aquamarine', 2050, 13),
      createOwned('serpenti', 2400, 21),
    ],
  }),
  createPublicCollection('Outerwear Index', {
    name: 'Winter Rail',
    pieces: [
      createOwned('varsity', 1300, 3),
      createOwned('maya', 950, 10),
      createOwned('mexico', 120, 16),
      createOwned('millionaires', 610, 25),
    ],
  }),
];
