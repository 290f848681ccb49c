import fc from 'fast-check';

import { listMeasurements, parseCsv, parseValidCsv } from './parseHelpers';

import { checkFileInfo } from '@/lib/core/csv/fileChecks';

const HEADER = 'Date,Weight (kg)\n';
const CLEAN_CSV = `${HEADER}2026-03-02,78.4\n2026-03-14,78.1\n`;

test.each([
  ['semicolons and decimal commas', 'Date;Weight (kg)\n2026-03-02;78,4\n2026-03-14;78,1'],
  ['quoted decimal commas', `${HEADER}2026-03-02,"78,4"\n2026-03-14,"78,1"`],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['upper case', CLEAN_CSV.toUpperCase()],
  ['a BOM and CRLF', `\uFEFF${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
  ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,\n')],
  ['a title', `My weight; 2026, spring\n\n${CLEAN_CSV}`],
  ['padding', CLEAN_CSV.replaceAll(',', ' , ')],
  ['trailing delimiters', `${HEADER}2026-03-02,78.4,,\n2026-03-14,78.1,,`],
  ['units in the cells', 'Date,Weight\n2026-03-02,78.4kg\n2026-03-14,78.1 KG'],
  ['a unit column', 'Date,Weight,Unit\n2026-03-02,78.4,kg\n2026-03-14,78.1,kg'],
  ['grouped grams', 'Date,Weight (g)\n2026-03-02,"78,400"\n2026-03-14,78\u00A0100'],
  ['a weekday column', 'Day,Date,Weight in kg\nMon,2026-03-02,78.4\nSat,2026-03-14,78.1'],
  ['a NUL character in a note', 'Date,Kg,Note\n2026-03-02,78.4,a\0b\n2026-03-14,78.1,'],
  ['a summary row', `${CLEAN_CSV}Average,78.25`],
])('%s give the result of the clean file', (_name, text) => {
  expect(listMeasurements(text)).toEqual(listMeasurements(CLEAN_CSV));
});

describe('dates', () => {
  test.each([
    '14/03/2026',
    '3/14/26',
    '14.3.2026 07:05',
    '2026.03.14',
    '20260314',
    '14-Mar-26',
    'Saturday, March 14th, 2026',
    '03/14/2026, 11:20 PM',
    '2026-03-14T23:30:00-08:00',
    '2026-03-14T00:00:00.000Z',
    '2026-03-15T02:00:00Z',
    '46095',
  ])('%s is 14 March in Los Angeles', (dateText) => {
    setTimeZone('America/Los_Angeles');
    expect(listMeasurements(`${HEADER}"${dateText}",78`)).toEqual(['2026-03-14 weight 78']);
  });

  test('an ambiguous order is a question that shows both readings', () => {
    expect(parseCsv(`${HEADER}02/03/2026,78`)).toMatchObject({
      missingOption: 'dateOrder',
      dayFirst: '2026-03-02',
      monthFirst: '2026-02-03',
    });
  });

  test('the answer settles the order', () => {
    expect(listMeasurements(`${HEADER}02/03/2026,78`, { dateOrder: 'monthFirst' })).toEqual([
      '2026-02-03 weight 78',
    ]);
  });

  test('one unambiguous date settles the order of the file', () => {
    expect(listMeasurements(`${HEADER}02/03/2026,78\n14/03/2026,79`)[0]).toBe(
      '2026-03-02 weight 78',
    );
  });

  test('dates that contradict each other leave the order a question', () => {
    expect(parseCsv(`${HEADER}02/03/2026,78\n14/03/2026,79\n03/15/2026,79`)).toMatchObject({
      missingOption: 'dateOrder',
    });
  });
});

describe('units', () => {
  test('a weight without a unit is a question, even when only one unit is plausible', () => {
    expect(parseCsv('Date,Weight\n2026-03-02,400')).toMatchObject({ missingOption: 'weightUnit' });
  });

  test("a waist without a unit does not inherit the weight's system", () => {
    expect(parseCsv('Date,Weight (lb),Waist\n2026-03-02,170,88')).toMatchObject({
      missingOption: 'weightUnit',
      hasMass: false,
      hasLength: true,
    });
  });

  test('the unit in the file takes precedence over the answer', () => {
    expect(listMeasurements(CLEAN_CSV, { weightUnit: 'lb' })[0]).toBe('2026-03-02 weight 78.4');
  });

  test('stones and inches are converted', () => {
    expect(listMeasurements('Date,Weight,Waist (in)\n2026-03-02,12 st 4 lb,34')).toEqual([
      '2026-03-02 weight 78.02',
      '2026-03-02 waist 86.36',
    ]);
  });
});

test.each(['0', '0.0', '--', 'null', 'N/A', ''])('"%s" is a missing value', (cell) => {
  const result = parseValidCsv(`Date,Weight (kg),Body fat\n2026-03-02,78,${cell}`);
  expect(result).toMatchObject({ measurements: [{ metric: 'weight' }], skippedRows: [] });
});

test.each([
  ['2026-02-30,78', 'invalidDate'],
  ['14 March,78', 'invalidDate'],
  [',78', 'invalidDate'],
  ['2027-01-11,78', 'futureDate'],
  ['2026-03-20,7b.4', 'invalidNumber'],
  ['2026-03-20,-78', 'invalidNumber'],
  ['2026-03-20,12.4 st', 'unsupportedUnit'],
  ['2026-03-20,400', 'outOfRange'],
  ['2026-03-20,78,4', 'extraCells'],
])('the row "%s" is skipped as %s', (row, reason) => {
  expect(parseValidCsv(CLEAN_CSV + row).skippedRows).toMatchObject([{ rowNumber: 4, reason }]);
});

test.each([
  ['an empty file', ' \n', /empty/],
  ['a zip', 'PK\u0003\u0004\0\0', /zip.*CSV/],
  ['UTF-16', 'D\0a\0t\0e\0', /UTF-8/],
  ['no header', '2026-03-02,78.4', /“2026-03-02,78.4”.*“Date”/],
  ['only a trend column', 'Date,Weight trend\n2026-03-02,78.4', /measurement column/],
  ['only other measurements', 'Date,Metric,Amount\n2026-03-02,Pulse,60', /“Pulse”.*tracks/],
  ['only a header', HEADER, /no measurements/],
  ['an unclosed quote', `${HEADER}2026-03-02,"78.4\n2026-03-03,78`, /Row 2.*quotation mark/],
  ['unquoted decimal commas', 'Date,Weight (kg),Note\n2026-03-02,78,4,', /Row 2.*comma/],
  ['over 10 MB', 'x'.repeat(10 * 1024 * 1024 + 1), /10 MB/],
  ['over 100,000 rows', HEADER + '2026-03-02,78\n'.repeat(100_001), /100,000 rows/],
])('%s is rejected with its cause', (_name, text, reason) => {
  expect(parseCsv(text)).toEqual({ status: 'rejected', reason: expect.stringMatching(reason) });
});

test.each([
  ['export.zip', 100, /Files app/],
  ['Weight.XLSX', 100, /export it as CSV/],
  ['weight.csv', 11 * 1024 * 1024, /10 MB/],
])('%s of %d bytes is refused before it is read', (fileName, byteCount, reason) => {
  expect(checkFileInfo(fileName, byteCount)?.reason).toMatch(reason);
});

test('arbitrary cells never produce an invalid date', () => {
  const cell = fc.stringMatching(/^[0-9/.: TZMar-]{0,22}$/);
  fc.assert(
    fc.property(cell, (dateText) => {
      const text = `${CLEAN_CSV}${dateText},78`;
      for (const { date } of parseValidCsv(text, { dateOrder: 'dayFirst' }).measurements) {
        expect(new Date(date).toISOString().slice(0, 10)).toBe(date);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
