import { LIMITS } from '@worthrobe/contract';

/** What the user was trying to do when the paywall appeared. */
export type PaywallIntent = 'closets' | 'import' | 'export' | 'card_style' | 'card_background';

const MAX_CLOSET_COUNT = LIMITS.maxClosetCount.member;

export const PAYWALL_TEXT: Record<PaywallIntent | 'general', { title: string; message: string }> = {
  general: {
    title: 'More room for your collection',
    message: 'Estimates, sources and history stay free. Members also get the tools below.',
  },
  closets: {
    title: 'Add another closet',
    message: `A free account has one closet.\nMembers have up to ${MAX_CLOSET_COUNT}.`,
  },
  import: {
    title: 'Import your spreadsheet',
    message: 'Members can bring in the list they already keep.',
  },
  export: {
    title: 'Export your collection',
    message: 'The spreadsheet export and the insurance report are for members.',
  },
  card_style: {
    title: 'Use every card style',
    message: 'Three styles are free. Members get all eight.',
  },
  card_background: {
    title: 'Put your own photo on a card',
    message: 'Photo backgrounds are for members.',
  },
};
