export function StreakSummary() {
  return null;
}
