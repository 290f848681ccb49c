import type { z } from 'zod';

/** State that belongs to this phone and is never synced, such as a draft or a sync token. */
export type DeviceValue<Value> = { name: string; schema: z.ZodType<Value>; defaultValue: Value };

export function defineDeviceValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): DeviceValue<Value> {
  return { name, schema, defaultValue };
}

/** Returns the default of `definition` when `storedValue` is absent or invalid. */
export function parseDeviceValue<Value>(
  definition: DeviceValue<Value>,
  storedValue: unknown,
): Value {
  const result = definition.schema.safeParse(storedValue);
  return result.success ? result.data : definition.defaultValue;
}
