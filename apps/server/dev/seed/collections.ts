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

function buildPiece(
  productKey: ProductKey,
  paid: number | null,
  ageDays: number,
  details: Partial<SamplePiece> = {},
): SamplePiece {
  return { productKey, paid, ageDays, ...details };
}

function buildWishlistPiece(productKey: ProductKey, ageDays: number): SamplePiece {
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
          buildPiece('chicago', 200, 34, { notes: 'Deadstock, with the receipt in the box.' }),
          buildPiece('speedmaster', 6400, 420, { notes: 'Full set. Serviced last spring.' }),
          buildPiece('topHandle', 1150, 450),
          buildPiece('aquamarine', 1900, 480),
          buildPiece('universityBlue', 170, 500),
          buildPiece('speedy', 690, 520),
          buildPiece('boxLogo', 168, 560),
          buildPiece('trinity', 0, 600, { notes: 'A birthday present.' }),
          buildPiece('bredFour', 200, 640),
          buildPiece('triomphe', 440, 680),
          buildPiece('alpinist', 620, 720),
          buildPiece('newBalance', null, 760),
          buildPiece('courtPurple', 170, 700, { sale: { price: 290, fees: 34, ageDays: 96 } }),
          buildPiece('dunkKentucky', 100, 610, { sale: { price: 215, fees: 26, ageDays: 180 } }),
          buildPiece('maya', 1100, 800, { sale: { price: 840, fees: 105, ageDays: 380 } }),
          buildWishlistPiece('blackBay', 12),
          buildWishlistPiece('travisScott', 40),
          buildWishlistPiece('jodie', 75),
          buildWishlistPiece('alhambra', 130),
          buildWishlistPiece('varsity', 200),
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
          buildPiece('chicago', 200, 21),
          buildPiece('speedmaster', 6400, 380),
          buildPiece('kelly', 11_800, 400, { notes: 'With the strap, lock and keys.' }),
          buildPiece('alhambra', 2950, 430),
          buildPiece('hulk', 13_500, 460, { notes: 'Box and papers.' }),
          buildPiece('topHandle', 1150, 490),
          buildPiece('varsity', 1450, 150),
          buildPiece('classicFlap', 6800, 540),
          buildPiece('aquamarine', 1900, 580),
          buildPiece('millionaires', 720, 260),
          buildPiece('jodie', 2100, 620),
          buildPiece('serpenti', 0, 660, { notes: 'An anniversary present.' }),
          buildPiece('heirloom', null, 900, { notes: 'Inherited. Needs a service.' }),
          buildPiece('trunk', 3600, 940),
          buildPiece('speedy', 640, 800, { sale: { price: 910, fees: 120, ageDays: 120 } }),
          buildPiece('seamaster', 4600, 880, { sale: { price: 4150, fees: 270, ageDays: 400 } }),
          buildPiece('trinity', 980, 760, { sale: { price: 1300, fees: 90, ageDays: 45 } }),
          buildWishlistPiece('birkin', 8),
          buildWishlistPiece('batman', 30),
          buildWishlistPiece('santos', 90),
          buildWishlistPiece('ladyDior', 140),
        ],
      },
      {
        name: 'Sneaker Wall',
        visibility: 'public',
        pieces: [
          buildPiece('travisScott', 1100, 6),
          buildPiece('universityBlue', 170, 390),
          buildPiece('mocha', 240, 430),
          buildPiece('pineGreen', 170, 470),
          buildPiece('dunkSyracuse', 230, 200),
          buildPiece('bredFour', 200, 550),
          buildPiece('mexico', 16_500, 590, { currency: 'JPY', notes: 'Bought in Tokyo.' }),
          buildPiece('courtPurple', 170, 630, { sale: { price: 275, fees: 31, ageDays: 70 } }),
          buildWishlistPiece('dunkKentucky', 20),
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
          buildPiece('blackBay', 3150, 380),
          buildPiece('mocha', 170, 60),
          buildPiece('ladyDior', 2400, 440, { currency: 'EUR', notes: 'Bought in Paris.' }),
          buildPiece('trinity', 1100, 480),
          buildPiece('maya', 990, 520),
          buildPiece('triomphe', 290, 240),
          buildPiece('trunk', 3400, 600),
          buildPiece('boxLogo', 168, 640, { sale: { price: 380, fees: 44, ageDays: 110 } }),
          buildWishlistPiece('santos', 25),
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
      buildPiece('dayDate', 41_000, 1),
      buildPiece('batman', 10_700, 5),
      buildPiece('seamaster', 4400, 11),
      buildPiece('santos', 5900, 19),
      buildPiece('alpinist', 520, 31),
    ],
  }),
  createPublicCollection('Deadstock Archive', {
    name: 'On Ice',
    showPnlPublic: true,
    pieces: [
      buildPiece('universityBlue', 170, 0),
      buildPiece('dunkSyracuse', 100, 4),
      buildPiece('courtPurple', 170, 9),
      buildPiece('boxLogo', 168, 14),
      buildPiece('pineGreen', 190, 23),
    ],
  }),
  createPublicCollection('Top Handle Club', {
    name: 'Bags',
    pieces: [
      buildPiece('kelly', 12_500, 2),
      buildPiece('jodie', 1900, 7),
      buildPiece('birkin', 16_800, 12),
      buildPiece('ladyDior', 3600, 17),
      buildPiece('classicFlap', 6500, 27),
    ],
  }),
  createPublicCollection('The Jewel Case', {
    name: 'Rings and Things',
    pieces: [
      buildPiece('alhambra', 3100, 3),
      buildPiece('triomphe', 420, 8),
      buildPiece('aquamarine', 2050, 13),
      buildPiece('serpenti', 2400, 21),
    ],
  }),
  createPublicCollection('Outerwear Index', {
    name: 'Winter Rail',
    pieces: [
      buildPiece('varsity', 1300, 3),
      buildPiece('maya', 950, 10),
      buildPiece('mexico', 120, 16),
      buildPiece('millionaires', 610, 25),
    ],
  }),
];
