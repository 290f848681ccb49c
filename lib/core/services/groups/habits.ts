export type HabitServices = object;

export function createDeviceHabitServices(): HabitServices {
  return {};
}
