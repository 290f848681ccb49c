export const METRICS = ['weight', 'waist', 'bodyFat', 'muscleMass', 'visceralFat'] as const;
export type Metric = (typeof METRICS)[number];

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
/** The user's unit system. 'lb' also shows the waist in inches. */
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

type DisplayUnit = { symbol: string; metricPerUnit: number; fractionDigits: number };

const KILOGRAM = { symbol: 'kg', metricPerUnit: 1, fractionDigits: 1 };
const POUND = { symbol: 'lb', metricPerUnit: 0.45359237, fractionDigits: 1 };
const CENTIMETRE = { symbol: 'cm', metricPerUnit: 1, fractionDigits: 1 };
const INCH = { symbol: 'in', metricPerUnit: 2.54, fractionDigits: 1 };
const PERCENT = { symbol: '%', metricPerUnit: 1, fractionDigits: 1 };
const RATING = { symbol: '', metricPerUnit: 1, fractionDigits: 0 };

const DISPLAY_UNITS: Record<Metric, Record<WeightUnit, DisplayUnit>> = {
  weight: { kg: KILOGRAM, lb: POUND },
  waist: { kg: CENTIMETRE, lb: INCH },
  bodyFat: { kg: PERCENT, lb: PERCENT },
  muscleMass: { kg: KILOGRAM, lb: POUND },
  visceralFat: { kg: RATING, lb: RATING },
};

type ValueRange = { min: number; max: number };

/** Valid stored values, in kg, cm, percent, kg and rating points. */
const METRIC_RANGES: Record<Metric, ValueRange> = {
  weight: { min: 30, max: 350 },
  waist: { min: 40, max: 250 },
  bodyFat: { min: 3, max: 70 },
  muscleMass: { min: 10, max: 150 },
  visceralFat: { min: 1, max: 59 },
};

export function isInMetricRange(metric: Metric, metricValue: number): boolean {
  const { min, max } = METRIC_RANGES[metric];
  return metricValue >= min && metricValue <= max;
}

export function getUnitSymbol(metric: Metric, unit: WeightUnit): string {
  return DISPLAY_UNITS[metric][unit].symbol;
}

export function toDisplayValue(metric: Metric, metricValue: number, unit: WeightUnit): number {
  return metricValue / DISPLAY_UNITS[metric][unit].metricPerUnit;
}

export function toMetricValue(metric: Metric, displayValue: number, unit: WeightUnit): number {
  return displayValue * DISPLAY_UNITS[metric][unit].metricPerUnit;
}

/** Returns the valid range in `unit`, rounded inward so that both limits are themselves valid. */
export function getDisplayRange(metric: Metric, unit: WeightUnit): ValueRange {
  const { min, max } = METRIC_RANGES[metric];
  return {
    min: Math.ceil(toDisplayValue(metric, min, unit) * 10) / 10,
    max: Math.floor(toDisplayValue(metric, max, unit) * 10) / 10,
  };
}

/** Formats `metricValue` in `unit` without a symbol: '70.6'. A half-point rating keeps its half. */
export function formatDisplayValue(metric: Metric, metricValue: number, unit: WeightUnit): string {
  const text = toDisplayValue(metric, metricValue, unit).toFixed(1);
  return DISPLAY_UNITS[metric][unit].fractionDigits === 0 ? String(Number(text)) : text;
}

/** Appends the symbol of `metric` to `valueText`: '70.6 kg', '24.0%', '9'. */
export function appendUnitSymbol(valueText: string, metric: Metric, unit: WeightUnit): string {
  const symbol = getUnitSymbol(metric, unit);
  return symbol === '%' || symbol === '' ? valueText + symbol : `${valueText} ${symbol}`;
}

export function formatMeasurement(metric: Metric, metricValue: number, unit: WeightUnit): string {
  return appendUnitSymbol(formatDisplayValue(metric, metricValue, unit), metric, unit);
}

/** True when `differenceKg` does not round to zero in `unit`. */
export function isVisibleDifference(differenceKg: number, unit: WeightUnit): boolean {
  return Number(formatDisplayValue('weight', Math.abs(differenceKg), unit)) > 0;
}
