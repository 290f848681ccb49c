import { createContext, use, useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import type {
  CollectionName,
  Collections,
  Goal,
  PhasePeriod,
  Profile,
} from '@/lib/core/model/records';

import { type DeviceValue, parseDeviceValue } from './deviceValue';
import type { RecordStore, RecordStoreState } from './recordStore';

export const RecordStoreContext = createContext<RecordStore | null>(null);

export function useRecordStore(): RecordStore {
  const store = use(RecordStoreContext);
  if (!store) throw new Error('useRecordStore requires a RecordStoreContext provider');
  return store;
}

export function useStoreState<Slice>(selector: (state: RecordStoreState) => Slice): Slice {
  return useStore(useRecordStore().state, selector);
}

export function useCollections(): Collections {
  return useStoreState((state) => state.collections);
}

export function useRecords<Name extends CollectionName>(name: Name): Collections[Name] {
  return useStoreState((state) => state.collections[name]);
}

export function useIsOnboarded(): boolean {
  return useStoreState(({ collections: { profiles, goals, phases } }) =>
    [profiles, goals, phases].every((records) => records.length > 0),
  );
}

function useLatestRecord<Name extends CollectionName>(name: Name): Collections[Name][number] {
  const record = useRecords(name).at(-1);
  if (!record) throw new Error(`Collection "${name}" is empty before onboarding`);
  return record;
}

export function useProfile(): Profile {
  return useLatestRecord('profiles');
}

export function useCurrentGoal(): Goal {
  return useLatestRecord('goals');
}

export function useCurrentPhase(): PhasePeriod {
  return useLatestRecord('phases');
}

/** Returns a device value and its setter, which resolves once the value is stored. */
export function useDeviceValue<Value>(
  definition: DeviceValue<Value>,
): [Value, (value: Value) => Promise<void>] {
  const store = useRecordStore();
  const storedValue = useStoreState((state) => state.deviceValues[definition.name]);
  const value = useMemo(() => parseDeviceValue(definition, storedValue), [definition, storedValue]);
  const setValue = useCallback(
    (nextValue: Value) => store.setDeviceValue(definition, nextValue),
    [store, definition],
  );
  return [value, setValue];
}
