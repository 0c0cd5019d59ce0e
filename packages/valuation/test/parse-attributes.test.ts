import { describe, expect, it } from 'vitest';
import { parseCategory, parseCondition } from '../src';

describe('parseCondition', () => {
  it.each([
    ['DS', 'new'],
    ['New with box', 'new'],
    ['Never worn, with tag', 'new'],
    ['Unworn', 'new'],
    ['Not worn', 'new'],
    ['like_new', 'like_new'],
    ['VNDS', 'like_new'],
    ['New with defects', 'like_new'],
    ['Pre-owned - Excellent', 'like_new'],
    ['Very good', 'good'],
    ['Pre-Owned', 'good'],
    ['Pre-owned, new laces', 'good'],
    ['Used, new battery', 'good'],
    ['Fair condition', 'fair'],
    ['For parts or not working', 'poor'],
    ['purple', null],
  ])('parses %s as %s', (text, expected) => {
    expect(parseCondition(text)).toBe(expected);
  });
});

describe('parseCategory', () => {
  it.each([
    ['handbag', 'bag'],
    ['Watches', 'watch'],
    ['Jewellery', 'jewelry'],
    ['SHOES', 'sneakers'],
    ['T-shirt', 'apparel'],
    ['Top handle bag', 'bag'],
    ['Accessories', 'accessory'],
    ['garage', null],
  ])('parses %s as %s', (text, expected) => {
    expect(parseCategory(text)).toBe(expected);
  });
});
