/** Formats an average with at most one decimal: '7', '6.5'. */
export function formatFigure(value: number): string {
  return String(Number(value.toFixed(1)));
}
