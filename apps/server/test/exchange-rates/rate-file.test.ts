import { describe, expect, it } from 'vitest';
import { parseRateFile } from '../../src/modules/exchange-rates/rate-file';

const DAILY_XML = `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
  <Cube><Cube time='2025-03-04'>
    <Cube currency='USD' rate='1.2'/><Cube currency='JPY' rate='160'/>
  </Cube></Cube>
</gesmes:Envelope>`;
const HISTORY_CSV = 'Date,USD,JPY,CYP,\n2025-03-04,1.2,160,N/A,\n';

const parseText = (text: string) => parseRateFile(Buffer.from(text));

describe('parseRateFile', () => {
  it.each([
    ['the daily XML', DAILY_XML],
    ['the daily CSV', 'Date, USD, JPY, \n04 March 2025, 1.2000, 160.00, \n'],
    ['the history CSV', HISTORY_CSV],
    ['a byte-order mark and CRLF', `\ufeff${HISTORY_CSV.replaceAll('\n', '\r\n')}`],
    ['semicolons', HISTORY_CSV.replaceAll(',', ';')],
    ['an exponent', HISTORY_CSV.replace('160', '1.6E+02')],
    ['a title above the header', `ECB rates\n\n${HISTORY_CSV}`],
    ['a repeated day', `${HISTORY_CSV}2025-03-04,1.2,160,N/A,\n`],
  ])('reads USD rates from %s', (_name, text) => {
    expect(parseText(text)).toEqual([
      { currency: 'JPY', rateDate: '2025-03-04', usdPerUnit: '0.0075' },
      { currency: 'EUR', rateDate: '2025-03-04', usdPerUnit: '1.2' },
    ]);
  });

  it.each([
    ['an empty file', '', 'No header row'],
    ['a header alone', 'Date,USD\n', 'no rates'],
    ['an ambiguous date', 'Date,USD\n03/04/2025,1.2\n', 'row 2: ambiguous date "03/04/2025"'],
    ['a decimal comma', 'Date;USD\n2025-03-04;1,200\n', 'row 2: invalid rate "1,200" for USD'],
    ['a zero rate', 'Date,USD,JPY\n2025-03-04,1.2,0\n', 'invalid rate "0" for JPY'],
    ['a day without USD', 'Date,USD,JPY\n2025-03-04,N/A,160\n', 'row 2: no USD rate'],
    ['a short row', 'Date,USD,JPY\n2025-03-04,1.2\n', 'row 2: 2 cells'],
    ['conflicting rates', 'Date,USD\n2025-03-04,1.2\n2025-03-04,1.3\n', 'two different rates'],
    ['truncated XML', DAILY_XML.slice(0, -40), 'no closing Envelope tag'],
  ])('refuses %s', (_name, text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(expectedMessage);
  });
});
