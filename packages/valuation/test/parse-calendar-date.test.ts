import { describe, expect, it } from 'vitest';
import { parseCalendarDate } from '../src';

describe('parseCalendarDate', () => {
  it.each([
    '2022-02-14',
    '2022/2/14',
    '20220214',
    '2/14/22',
    '14.02.2022',
    '14-Feb-22',
    'Feb 14, 2022',
    '14th of February 2022',
    'Monday, February 14th, 2022',
    '2022-02-14T23:30:00-08:00',
    '2/14/2022 9:05 PM',
    '44606',
  ])('parses %s', (text) => {
    expect(parseCalendarDate(text)).toMatchObject({ status: 'parsed', date: '2022-02-14' });
  });

  it.each(['2022-02-30', '13/13/2022', 'Feb 2022', '2022', 'last week', '1/2/3'])(
    'rejects %s',
    (text) => {
      expect(parseCalendarDate(text)).toEqual({ status: 'invalid' });
    },
  );

  it('reports both readings of an ambiguous date', () => {
    expect(parseCalendarDate('01/02/2024')).toEqual({
      status: 'ambiguous',
      dates: { day_first: '2024-02-01', month_first: '2024-01-02' },
    });
  });

  it('resolves an ambiguous date with the given order', () => {
    expect(parseCalendarDate('01/02/2024', 'day_first')).toMatchObject({ date: '2024-02-01' });
  });

  it('reports the order that a date proves', () => {
    expect(parseCalendarDate('13/02/2024')).toMatchObject({ order: 'day_first' });
  });
});
