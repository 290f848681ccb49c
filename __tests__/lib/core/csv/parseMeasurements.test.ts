import fc from 'fast-check';

import { checkFileInfo } from '@/lib/core/csv/fileChecks';

import { listMeasurements, parseCsv, parseValidCsv } from './parseHelpers';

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
  ['a header above each month', `${HEADER}2026-03-02,78.4\nLater\n${HEADER}2026-03-14,78.1`],
  ['a weekly sheet', CLEAN_CSV.replace('Date', 'Week of')],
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
    '3/14/2026 7am',
    '2026-03-14 07:00 EST',
    '2026-03-14T07:00:00+01',
    'Sat Mar 14 2026 07:00:00 GMT+0100 (CET)',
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

  test('weights on the first of each month keep their two-digit year last', () => {
    const text = `${HEADER}01/01/24,78\n01/02/26,77`;
    expect(listMeasurements(text, { dateOrder: 'dayFirst' })[1]).toBe('2026-02-01 weight 77');
  });

  test('a time belongs to the nearest date above it', () => {
    const text = `${HEADER}2026-03-01\n2026-03-02,--\n7:12 AM,78`;
    expect(listMeasurements(text)).toEqual(['2026-03-02 weight 78']);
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

test.each([
  ['Stone,Pounds', '12,4'],
  ['St,Lbs,Kg', '12,4,78'],
  ['Weight (st),Weight (lb)', '12.3,172'],
])('the columns "%s" give one weight', (names, cells) => {
  expect(listMeasurements(`Date,${names}\n2026-03-02,${cells}`)).toEqual([
    '2026-03-02 weight 78.02',
  ]);
});

test.each(['Δ kg', '+/- kg', 'Ø Gewicht (kg)', '目標 (kg)'])('"%s" is not the weight', (name) => {
  expect(listMeasurements(`Date,${name},Weight (kg)\n2026-03-02,40,78`)).toEqual([
    '2026-03-02 weight 78',
  ]);
});

test.each(['Calories,Protein', 'Calories,Carbohydrates (g)'])(
  'fat beside "%s" is not body fat',
  (names) => {
    expect(listMeasurements(`Date,Kg,${names},Fat\n2026-03-02,78,1800,120,55`)).toHaveLength(1);
  },
);

test('a row whose type is a goal is not a weight', () => {
  const text = 'Date,Type,Weight (kg)\n2026-03-02,Goal,70\n2026-03-02,Actual,78';
  expect(listMeasurements(text)).toEqual(['2026-03-02 weight 78']);
});

test.each(['Waist (cm)', 'Weight (lb)'])('a later table of "%s" is skipped', (name) => {
  const { skippedRows } = parseValidCsv(`${CLEAN_CSV}Date,${name}\n2026-03-20,90`);
  expect(skippedRows).toMatchObject([{ rowNumber: 5, reason: 'otherTable' }]);
});

test('a later table of goals is not read as weights', () => {
  expect(listMeasurements(`${CLEAN_CSV}Goals\n${HEADER}2026-06-01,70`)).toHaveLength(2);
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
  ['a lifting log', 'Date,Weight (kg),Reps\n2026-03-02,80,5', /measurement column/],
  ['two people side by side', 'Date,Kg,Kg\n2026-03-02,,61', /More than one.*“Kg”/],
  [
    'two tables side by side',
    'Date,Kg,Date,Waist\n2026-03-02,78,2026-04-02,88',
    /More than one.*“Date”/,
  ],
  ['a two-digit year first', `${HEADER}26-03-14,78\n26-03-15,78`, /“26-03-14”.*year in full/],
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
