import {
  type ColumnRole,
  type Layout,
  LAYOUTS,
  NEUTRAL_WORDS,
  type Quantity,
  QUANTITY_COLUMNS,
  ROLE_NAMES,
  type SourceUnit,
  UNIT_NAMES,
} from './layouts';

type NamedQuantity = { quantity: Quantity; unit: SourceUnit | null };

const DERIVED_VALUE_PATTERN = /trend|average|goal|target/i;

/** The meaning of a header row. The index of an absent role is -1. */
export type Columns = {
  indexByRole: Record<ColumnRole, number>;
  /** A column in stones is last, since it may be one half of a weight. */
  quantities: (NamedQuantity & { index: number })[];
  /** A second column of the same name, as when two people or two tables are side by side. */
  repeatedIndex: number;
  layout: Layout | undefined;
};

/**
 * Reduces a name to its lower-case letters and digits, with any '%' last: '% Body_fat' is 'bodyfat%'.
 * The signs of a change or an average stay, so that 'Δ kg' and 'Ø Weight' match no column.
 */
function toLookupKey(text: string): string {
  const words = text.toLowerCase().split(/[^\p{L}\d+±∆⌀∅]+/u);
  const name = words.filter((word) => !NEUTRAL_WORDS.includes(word)).join('');
  return text.includes('%') ? `${name}%` : name;
}

const unitsByName = new Map<string, SourceUnit>();
for (const unit of Object.keys(UNIT_NAMES) as SourceUnit[]) {
  for (const name of UNIT_NAMES[unit]) unitsByName.set(name, unit);
}

const quantitiesByName = new Map<string, NamedQuantity>();
for (const { quantity, names, units } of QUANTITY_COLUMNS) {
  for (const unit of units) {
    const suffixes = unit ? UNIT_NAMES[unit].flatMap((name) => [name, `in${name}`]) : [''];
    for (const name of names) {
      for (const suffix of suffixes) quantitiesByName.set(name + suffix, { quantity, unit });
    }
  }
}

export function findUnit(text: string): SourceUnit | undefined {
  return unitsByName.get(toLookupKey(text));
}

export function isDerivedValueName(text: string): boolean {
  return DERIVED_VALUE_PATTERN.test(text);
}

/** Reads the name cell of a one-value-per-row file, which may end in a source: 'Weight (Google Fit)'. */
export function findQuantity(text: string): NamedQuantity | undefined {
  if (isDerivedValueName(text)) return undefined;
  const nameWithoutSource = text.replace(/\([^()]*\)$/, '');
  return (
    quantitiesByName.get(toLookupKey(text)) ?? quantitiesByName.get(toLookupKey(nameWithoutSource))
  );
}

function findColumnIndex(headerNames: readonly string[], candidates: readonly string[]): number {
  return candidates.map((name) => headerNames.indexOf(name)).find((index) => index >= 0) ?? -1;
}

/** A date column may state its format: 'Date (dd/mm/yyyy)'. */
function toBareName(cell: string): string {
  return toLookupKey(cell.replace(/[([].*/, ''));
}

/** Tells whether `cells` are the header of any table with dates. */
export function isHeaderRow(cells: readonly string[]): boolean {
  const names = cells.map(toBareName);
  const hasValue = names.some((name) => /^\d/.test(name));
  return (
    !hasValue && names.filter(Boolean).length > 1 && findColumnIndex(names, ROLE_NAMES.date) >= 0
  );
}

/** Returns null unless `cells` name a date column and a measurement. `titles` are the cells above. */
export function identifyColumns(
  cells: readonly string[],
  titles: readonly string[],
): Columns | null {
  const names = cells.map(toLookupKey);
  const bareNames = cells.map(toBareName);
  const dateIndex = findColumnIndex(bareNames, ROLE_NAMES.date);
  if (dateIndex < 0) return null;

  const layout = Object.values(LAYOUTS).find(
    ({ signature, anyOf, title }) =>
      signature.every((name) => names.includes(name)) &&
      (!anyOf || anyOf.some((name) => names.includes(name))) &&
      (!title || titles.map(toLookupKey).includes(title)),
  );
  const personNames = layout?.personColumn ? [layout.personColumn] : ROLE_NAMES.person;
  const indexByRole = {
    date: dateIndex,
    person: findColumnIndex(names, personNames),
    quantityName: findColumnIndex(names, ROLE_NAMES.quantityName),
    amount: findColumnIndex(names, ROLE_NAMES.amount),
    unit: findColumnIndex(names, ROLE_NAMES.unit),
  };
  const quantities = names.flatMap((name, index) => {
    const namedQuantity = quantitiesByName.get(name);
    const isIgnored = layout?.ignoredColumns?.includes(name);
    return namedQuantity && !isIgnored ? { ...namedQuantity, index } : [];
  });
  const indexes = quantities.map(({ index }) => index);
  const repeatedIndex = names.findIndex((name, index) =>
    bareNames[index] === bareNames[dateIndex]
      ? index > Math.min(...indexes) && index > dateIndex && index < Math.max(...indexes)
      : indexes.includes(index) && names.indexOf(name) < index,
  );
  quantities.sort((first, second) => Number(first.unit === 'st') - Number(second.unit === 'st'));
  const hasNamedAmounts = indexByRole.quantityName >= 0 && indexByRole.amount >= 0;
  return quantities.length > 0 || hasNamedAmounts
    ? { indexByRole, quantities, repeatedIndex, layout }
    : null;
}
