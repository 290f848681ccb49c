export function HabitEffects() {
  return null;
}
