import type { ChartData } from '@/lib/core/insights/trendChart';

/** Keeps the first and last dots inside the plot. */
export const PLOT_INSET = 12;

export type ChartScale = {
  width: number;
  height: number;
  toX(day: number): number;
  toY(value: number): number;
};

export function createChartScale(data: ChartData, width: number, height: number): ChartScale {
  const pointsPerDay = (width - 2 * PLOT_INSET) / (data.lastDay - data.firstDay);
  return {
    width,
    height,
    toX: (day) => PLOT_INSET + (day - data.firstDay) * pointsPerDay,
    toY: (value) => (height * (data.maxValue - value)) / (data.maxValue - data.minValue),
  };
}
