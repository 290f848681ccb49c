import { listMeasurements, parseCsv, parseValidCsv } from './parseHelpers';

test.each([
  'Date,"Weight (kg)","Fat mass (kg)","Bone mass (kg)","Muscle mass (kg)","Hydration (kg)",Comments',
  'Date,"Gewicht (kg)","Fettmasse (kg)","Knochenmasse (kg)","Muskelmasse (kg)","Wasseranteil (kg)",Kommentare',
  'Date,"Poids (kg)","Gras (kg)","Masse osseuse (kg)","Masse musculaire (kg)","Hydratation (kg)",Commentaires',
])('Withings fat mass becomes a percentage: %s', (header) => {
  const text = `${header}\n"2026-05-09 07:00:00",80,20,3,55,41,\n"2026-05-08 07:00:00",81,,,,,`;
  expect(listMeasurements(text)).toEqual([
    '2026-05-08 weight 81',
    '2026-05-09 weight 80',
    '2026-05-09 muscleMass 55',
    '2026-05-09 bodyFat 25',
  ]);
});

describe('Fitbit', () => {
  const body = 'Body\nDate,Weight,BMI,Fat\n"2026-05-01","80","26","0"\n';

  test('filled-in days are skipped', () => {
    const text = `${body}"2026-05-02","80","26","0"\n"2026-05-03","80","26","0"\n"2026-05-04","81","26","0"`;
    expect(listMeasurements(text, { weightUnit: 'kg' })).toEqual([
      '2026-05-01 weight 80',
      '2026-05-04 weight 81',
    ]);
  });

  test('later sections are not read', () => {
    const text = `${body}\nActivities\nDate,Floors\n"2026-05-02","45"\n`;
    expect(listMeasurements(text, { weightUnit: 'kg' })).toEqual(['2026-05-01 weight 80']);
  });

  test('a Takeout reading that each source repeats counts once', () => {
    const text =
      'timestamp,weight grams,data source\n2026-05-01T06:00:09Z,80200,Aria\n2026-05-01T06:00:09Z,80200,App';
    expect(listMeasurements(text)).toEqual(['2026-05-01 weight 80.2']);
  });
});

test('equal weights on consecutive days of a hand-made sheet are kept', () => {
  expect(listMeasurements('Date,Weight kg\n2026-05-01,80\n2026-05-02,80')).toHaveLength(2);
});

test('Renpho gives muscle mass and ignores the look-alike columns', () => {
  const text = [
    '\uFEFFTime of Measurement,Weight(lb),Body Fat(%),Fat-free Body Weight(lb),Subcutaneous Fat(%),Visceral Fat,Skeletal Muscle(%),Muscle Mass(lb),Optimal Weight(lb)',
    '"May 9, 2026 7:12:09 AM",176.0,25.5,131.0,22.0,8.0,47.0,120.0, --',
  ].join('\n');
  expect(listMeasurements(text)).toEqual([
    '2026-05-09 weight 79.83',
    '2026-05-09 bodyFat 25.5',
    '2026-05-09 visceralFat 8',
    '2026-05-09 muscleMass 54.43',
  ]);
});

test('a Garmin date row applies until the next one', () => {
  const text = [
    'Time,Weight,Change,BMI,Body Fat,Skeletal Muscle Mass,Bone Mass,Body Water,',
    '" May 9, 2026",',
    '9:30 PM,81.0 kg,0.8 kg,26.4,--,--,--,--,',
    '7:12 AM,80.2 kg,0.3 kg,26.1,25.5 %,30.5 kg,3.1 kg,53.2 %,',
    '" 2026 May 7",',
    '07:00,176.0 lbs,--,26.1,--,--,--,--,',
  ].join('\n');
  expect(listMeasurements(text)).toEqual([
    '2026-05-07 weight 79.83',
    '2026-05-09 weight 81',
    '2026-05-09 weight 80.2',
    '2026-05-09 bodyFat 25.5',
  ]);
});

describe('Eufy', () => {
  const text = [
    'Time,Family Members,WEIGHT (kg),BODY FAT %,MUSCLE MASS (kg),MUSCLE MASS %,BODY FAT MASS (kg),VISCERAL FAT',
    '2026-05-09 07:12:09,Ana,80.2,25.500000,55.1,68.700000,20.4,0.000000',
    '2026-05-08 18:40:00,Ben,61.35,0.000000,0,0.000000,0,0.000000',
  ].join('\r\n');

  test('several members are a question', () => {
    expect(parseCsv(text)).toMatchObject({
      missingOption: 'profileName',
      profileNames: ['Ana', 'Ben'],
    });
  });

  test('a name that is not in the file repeats the question', () => {
    expect(parseCsv(text, { profileName: 'Cy' })).toMatchObject({ missingOption: 'profileName' });
  });

  test("only the chosen member's rows are read", () => {
    expect(listMeasurements(text, { profileName: 'Ana' })).toEqual([
      '2026-05-09 weight 80.2',
      '2026-05-09 bodyFat 25.5',
      '2026-05-09 muscleMass 55.1',
    ]);
  });
});

describe('Zepp', () => {
  const text = [
    'time,weight,height,bmi,fatRate,bodyWaterRate,boneMass,metabolism,muscleRate,visceralFat',
    '2026-05-08 22:05:44+0000,80.45,173.0,26.2,null,null,null,null,55.2,null',
  ].join('\n');

  test('masses are kilograms and UTC times become local days', () => {
    setTimeZone('Australia/Sydney');
    expect(listMeasurements(text)).toEqual([
      '2026-05-09 weight 80.45',
      '2026-05-09 muscleMass 55.2',
    ]);
  });

  test('different heights are different people', () => {
    expect(parseCsv(`${text}\n2026-05-09 06:00:00+0000,61,160.0`)).toMatchObject({
      profileNames: ['173.0', '160.0'],
    });
  });
});

test('MyFitnessPal columns are found by name', () => {
  const text = 'Date,Body Fat %,Weight\n2026-05-01,25,176';
  expect(listMeasurements(text, { weightUnit: 'lb' })).toEqual([
    '2026-05-01 bodyFat 25',
    '2026-05-01 weight 79.83',
  ]);
});

test.each([
  'Date,Moving Average,Recorded',
  'date,moving_average,weight',
  'Date, Weight Trend, Weight Recorded',
  'Date,Goal weight,Pounds',
  'Date,Weight (7-day average),Morning weight',
])('a trend or goal column is never a weight: %s', (header) => {
  const text = `${header}\n2026-05-01,190,176\n2026-05-02,190,`;
  expect(listMeasurements(text, { weightUnit: 'lb' })).toEqual(['2026-05-01 weight 79.83']);
});

test('Libra takes its unit from the preamble', () => {
  const text = [
    '#Version: 6\n#Units: lbs\n',
    '#date;weight;weight trend;body fat;body fat trend;muscle mass;muscle mass trend;log',
    '2026-05-01T06:05:44.000Z;176;177;25.5;26;120;121;',
    '2026-05-02T06:12:09.000Z;175',
  ].join('\n');
  expect(listMeasurements(text)).toEqual([
    '2026-05-01 weight 79.83',
    '2026-05-01 bodyFat 25.5',
    '2026-05-01 muscleMass 54.43',
    '2026-05-02 weight 79.38',
  ]);
});

test.each([
  'DATE,TIME,BODY_FAT,MUSCLE,WAIST,WEIGHT\n2026-05-21,07:05:44.974,25.5,38.5,88.0,80.4',
  '"dateTime","fat","muscle","visceralFat","waist","weight"\n"2026-05-21 07:05",25.5,38.5,0.0,88,80.4',
  'DateTime;Fat;Muscle;Waist;Weight;\n21.05.2026 07:05;25.5;38.5;88;80.4;',
])("openScale's muscle percentage is not a mass: %#", (text) => {
  expect(listMeasurements(text, { weightUnit: 'kg' })).toEqual([
    '2026-05-21 bodyFat 25.5',
    '2026-05-21 waist 88',
    '2026-05-21 weight 80.4',
  ]);
});

test('Shotsy rows without a weight are listed as skipped', () => {
  const text = [
    'Date,Shot,Time,Shot Notes,Recorded Weight (lbs),Food Noise',
    '"2026-05-01","5.0 mg","19:00","first line\nsecond line","",4',
    '"2026-05-02","","","","176.0",',
  ].join('\n');
  expect(parseValidCsv(text)).toMatchObject({
    measurements: [{ date: '2026-05-02', metric: 'weight' }],
    skippedRows: [{ rowNumber: 2, reason: 'noValue' }],
  });
});

test('Cronometer has a metric and a unit on each row', () => {
  const text = [
    'Day,Time,Group,Metric,Unit,Amount',
    '2026-05-01,8:34 PM,Uncategorized,"Weight",kg,80.4',
    '2026-05-02,,Uncategorized,"Weight (Google Fit)",lbs,176',
    '2026-05-02,,Uncategorized,"Heart Rate",bpm,64',
    '2026-05-02,,Uncategorized,"Body Fat",%,25.5',
  ].join('\n');
  expect(listMeasurements(text)).toEqual([
    '2026-05-01 weight 80.4',
    '2026-05-02 weight 79.83',
    '2026-05-02 bodyFat 25.5',
  ]);
});

test("a food diary's fat is not body fat", () => {
  const text = 'Date,Weight (kg),Carbs,Fat\n2026-05-01,80,150,55';
  expect(listMeasurements(text)).toEqual(['2026-05-01 weight 80']);
});
