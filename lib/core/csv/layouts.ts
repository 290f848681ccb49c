// The vocabulary of the CSV reader. Names are in the form that `toLookupKey` returns.
import type { Metric } from '@/lib/core/model/units';

export type SourceUnit = 'kg' | 'lb' | 'g' | 'st' | 'cm' | 'in' | '%';
/** Fat mass is not stored; it is converted to a percentage of the row's weight. */
export type Quantity = Metric | 'fatMass';
export type ColumnRole = 'date' | 'person' | 'quantityName' | 'amount' | 'unit';

export const UNIT_NAMES: Record<SourceUnit, readonly string[]> = {
  kg: ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'],
  lb: ['lb', 'lbs', 'pound', 'pounds'],
  g: ['g', 'grams'],
  st: ['st', 'stone', 'stones', 'stlb', 'stlbs'],
  cm: ['cm', 'cms', 'centimeters', 'centimetres'],
  in: ['in', 'ins', 'inch', 'inches'],
  '%': ['%', 'pct', 'percent', 'percentage'],
};

/** The names of each role, most specific first: a file with 'Date' and 'Time' is read by 'Date'. */
export const ROLE_NAMES: Record<ColumnRole, readonly string[]> = {
  date: [
    ...['date', 'datetime', 'dateandtime', 'datum', 'fecha', 'data', 'weighindate', 'entrydate'],
    ...['measurementdate', 'timeofmeasurement', 'measuredat', 'timestamp', 'day', 'when', 'time'],
    ...['weekof', 'weekstarting', 'weekending'],
  ],
  person: ['familymembers', 'familymember', 'member', 'person', 'profile', 'user', 'name'],
  quantityName: ['metric', 'measurement', 'type'],
  amount: ['amount', 'value'],
  unit: ['unit', 'units', 'weightunit'],
};

/** Words that do not change the meaning of a name. 'Trend', 'average' and 'goal' are not among them. */
export const NEUTRAL_WORDS = ['my', 'morning', 'daily', 'current', 'actual', 'scale', 'measured'];

type QuantityColumn = {
  quantity: Quantity;
  names: readonly string[];
  /** The units that may follow a name; null allows the bare name. */
  units: readonly (SourceUnit | null)[];
};

const MASS_UNITS = ['kg', 'lb', 'g', 'st'] as const;

/** A column that is not listed here is ignored, so a trend or a goal is never read as a weight. */
export const QUANTITY_COLUMNS: readonly QuantityColumn[] = [
  {
    quantity: 'weight',
    names: [
      ...['weight', 'bodyweight', 'bodymass', 'weightbodymass', 'weighin', 'wt'],
      ...['recorded', 'recordedweight', 'weightrecorded', 'gewicht', 'poids', 'peso'],
    ],
    units: [...MASS_UNITS, null],
  },
  // A header that is only a unit, such as 'Pounds'.
  { quantity: 'weight', names: [''], units: ['kg', 'lb', 'st'] },
  {
    quantity: 'waist',
    names: ['waist', 'waistsize', 'waistcircumference', 'waistmeasurement'],
    units: ['cm', 'in', null],
  },
  { quantity: 'bodyFat', names: ['bodyfat', 'fat', 'fatrate', 'bf'], units: ['%', null] },
  {
    quantity: 'fatMass',
    names: ['fatmass', 'bodyfatmass', 'fettmasse', 'gras', 'massegrasse'],
    units: ['kg', 'lb', null],
  },
  { quantity: 'fatMass', names: ['bodyfat', 'fat'], units: ['kg', 'lb'] },
  {
    quantity: 'muscleMass',
    names: ['musclemass', 'musclerate', 'muskelmasse', 'massemusculaire'],
    units: ['kg', 'lb', null],
  },
  // A bare 'Muscle' is a percentage in openScale and on many scales.
  { quantity: 'muscleMass', names: ['muscle'], units: ['kg', 'lb'] },
  {
    quantity: 'visceralFat',
    names: ['visceralfat', 'visceral', 'visceralfatrating', 'visceralfatlevel'],
    units: [null],
  },
];

/** What a layout needs beyond its column names. */
export type Layout = {
  /** The column names that identify the layout. */
  signature: readonly string[];
  /** Further column names, of which the layout has at least one. */
  anyOf?: readonly string[];
  /** A title above the header that the layout also requires. */
  title?: string;
  massUnit?: 'kg';
  personColumn?: string;
  ignoredColumns?: readonly string[];
  /** Other tables follow the measurements, each below a title. */
  hasSections?: boolean;
  /** Days without a weigh-in repeat the previous day's values. */
  fillsMissingDays?: boolean;
};

export const LAYOUTS: Record<string, Layout> = {
  evenkeel: { signature: ['date', 'measurement', 'value', 'unit'], hasSections: true },
  fitbit: {
    signature: ['date', 'weight', 'bmi', 'fat'],
    title: 'body',
    hasSections: true,
    fillsMissingDays: true,
  },
  zepp: { signature: ['fatrate', 'musclerate'], massUnit: 'kg', personColumn: 'height' },
  foodDiary: {
    signature: ['fat'],
    anyOf: ['carbs', 'carbsg', 'carbohydrates', 'carbohydratesg', 'proteing'],
    ignoredColumns: ['fat'],
  },
  calorieDiary: { signature: ['calories', 'protein', 'fat'], ignoredColumns: ['fat'] },
  liftingLog: {
    signature: ['reps'],
    ignoredColumns: ['weight', 'weightkg', 'weightlb', 'weightlbs', 'kg', 'lb', 'lbs'],
  },
};
