import { parseDecimal } from '@/lib/core/model/decimal';
import { toMetricValue, type WeightUnit } from '@/lib/core/model/units';

import { findUnit } from './columns';
import type { Quantity, SourceUnit } from './layouts';

/** A number from the file, with its unit where the file states one. */
export type Amount = { number: number; unit: SourceUnit | undefined };

const MISSING_PATTERN = /^([-–—?.\s]*|#?n\/?a|null|nan|none)$/i;
const AMOUNT_PATTERN = /^([\d.,]*\d(?:\s\d{3})?)\s*([a-z%"”][a-z%.\s]*)?$/i;
const STONE_PATTERN = /^(\d+)\s*st(?:ones?)?\s*(?:(\d[\d.,]*)\s*(?:lbs?)?)?$/i;
export const POUNDS_PER_STONE = 14;

const UNIT_SYSTEMS: Record<'mass' | 'length', Partial<Record<SourceUnit, WeightUnit>>> = {
  mass: { kg: 'kg', lb: 'lb' },
  length: { cm: 'kg', in: 'lb' },
};

export function getDimension(quantity: Quantity): 'mass' | 'length' | null {
  if (quantity === 'waist') return 'length';
  return quantity === 'bodyFat' || quantity === 'visceralFat' ? null : 'mass';
}

/** Reads '78,4', '172.4 lbs' or '12 st 4 lb'. Zero is 'missing': scales write it for no reading. */
export function parseAmount(
  text: string,
  columnUnit: SourceUnit | undefined,
): Amount | 'missing' | 'invalid' {
  // Most cells are a bare number. One in grams may have a thousands separator.
  const bareNumber = columnUnit === 'g' ? null : parseDecimal(text);
  if (bareNumber) return { number: bareNumber, unit: columnUnit };

  const stoneMatch = STONE_PATTERN.exec(text);
  if (stoneMatch) {
    const pounds = parseDecimal(stoneMatch[2] ?? '0');
    if (pounds === null) return 'invalid';
    return { number: Number(stoneMatch[1]) * POUNDS_PER_STONE + pounds, unit: 'lb' };
  }
  const [, numberText, unitText] = AMOUNT_PATTERN.exec(text) ?? [];
  if (!numberText) return MISSING_PATTERN.test(text) ? 'missing' : 'invalid';

  const unit = unitText ? findUnit(unitText.replace(/["”]/, 'in')) : columnUnit;
  // A weight in grams has five or six digits, so a separator before the last three groups them.
  const number = parseDecimal(
    unit === 'g' ? numberText.replace(/^(\d{2,3})[.,\s](?=\d{3})/, '$1') : numberText,
  );
  if (number === null || (unitText && !unit)) return 'invalid';
  return number === 0 ? 'missing' : { number, unit };
}

/** Returns the metric value, or null when `quantity` cannot be read in the amount's unit. */
export function convertAmount(
  quantity: Quantity,
  { number, unit }: Amount,
  defaultSystem: WeightUnit,
): number | null {
  const dimension = getDimension(quantity);
  if (!dimension) return !unit || (unit === '%' && quantity === 'bodyFat') ? number : null;
  if (dimension === 'mass' && unit === 'g') return number / 1000;
  const system = unit ? UNIT_SYSTEMS[dimension][unit] : defaultSystem;
  return system ? toMetricValue(dimension === 'mass' ? 'weight' : 'waist', number, system) : null;
}
