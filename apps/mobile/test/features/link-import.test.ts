import { createListingPrefill } from '../../src/features/link-import/link-prefill';
import { findUrlInText } from '../../src/features/link-import/link-text';
import { FAKE_LISTING } from '../fake-api/handlers/link-import';

describe('findUrlInText', () => {
  it.each([
    ['Check this out: https://a.example/p/1?size=10!', 'https://a.example/p/1?size=10'],
    ['Dunk Low\nhttps://a.example/p/1\nSent from my phone', 'https://a.example/p/1'],
    ['(see https://a.example/p/1)', 'https://a.example/p/1'],
    ['See https://a.example/p/dunk_(2021)', 'https://a.example/p/dunk_(2021)'],
    [' a.example/p/1 ', 'https://a.example/p/1'],
    ['notaurl', 'notaurl'],
    ['javascript:alert(1)', 'javascript:alert(1)'],
  ])('turns %j into %s', (text, expected) => {
    expect(findUrlInText(text)).toBe(expected);
  });
});

describe('createListingPrefill', () => {
  it('cuts a title over 80 characters at a word boundary', () => {
    const title = `${'Submariner '.repeat(7)}- Stainless steel`;
    const { name } = createListingPrefill('https://a.example', { ...FAKE_LISTING, title }, null);
    expect(name).toBe('Submariner '.repeat(7).trim());
  });
});
