/** Returns the length of `text` in Unicode code points, the unit of every text limit. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
