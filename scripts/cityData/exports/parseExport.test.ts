/** @jest-environment node */

import { DATASETS } from './datasets';
import { parseExport } from './parseExport';

const HEADER =
  'Street Number,Street Number Suffix,Street Name,Street Type,Street Direction,Neighbourhood,Point,Plow Zone';
const ROW = '"1,485",,PORTAGE,AVE,,Polo Park,POINT (-97.2 49.88),C';

function parseAddresses(text) {
  return parseExport(Buffer.from(text), DATASETS.addresses.rowSchema, 1);
}

test.each([
  ['the export as it is', `${HEADER}\n${ROW}\n`],
  ['a byte order mark', `\uFEFF${HEADER}\n${ROW}`],
  ['CRLF and empty rows', `${HEADER}\r\n\r\n${ROW}\r\n,,,,,,,\r\n`],
  ['API column names', `${HEADER.toLowerCase().replaceAll(' ', '_')}\n${ROW}`],
  ['an extra column', `Ward,${HEADER}\nMynarski,${ROW}`],
])('reads %s', (_description, text) => {
  expect(parseAddresses(text).rows).toMatchObject([
    {
      'Street Number': 1485,
      'Street Name': 'PORTAGE',
      Point: [[-97.2, 49.88]],
    },
  ]);
});

test.each([
  [
    'a decimal comma',
    '"1,485"',
    '"14,85"',
    'line 2, column "Street Number", value "14,85"',
  ],
  ['swapped coordinates', '-97.2 49.88', '49.88 -97.2', 'near Winnipeg'],
  ['malformed WKT', '49.88)', '', 'expected a WKT Point'],
])('refuses %s', (_description, original, replacement, message) => {
  const text = `${HEADER}\n${ROW.replace(original, replacement)}`;

  expect(() => parseAddresses(text)).toThrow(message);
});

test('refuses UTF-8 text that was saved as Windows-1252', () => {
  const bytes = Buffer.from(
    `${HEADER}\n${ROW.replace('PORTAGE', 'TACHÉ')}`,
    'latin1'
  );

  expect(() => parseExport(bytes, DATASETS.addresses.rowSchema, 1)).toThrow(
    'not UTF-8'
  );
});

test('leaves out and reports a rare invalid row', () => {
  const text = [HEADER, '5,,ELM,ST,,,,', ...Array(500).fill(ROW)].join('\n');

  expect(parseAddresses(text).rejections).toEqual([
    'line 2, column "Point", value "": expected a WKT Point',
  ]);
});
