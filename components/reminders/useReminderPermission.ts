import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useServices } from '@/lib/core/services/context';
import type { ReminderPermission, ReminderService } from '@/lib/core/services/reminders';

/** Null until the system has answered. */
type PermissionStore = StoreApi<ReminderPermission | null>;

const permissionStores = new WeakMap<ReminderService, PermissionStore>();

function getPermissionStore(reminders: ReminderService): PermissionStore {
  const store =
    permissionStores.get(reminders) ?? createStore<ReminderPermission | null>(() => null);
  permissionStores.set(reminders, store);
  return store;
}

/** Reads the permission at launch and after each return from Settings. Mount it once. */
export function usePermissionRefresh(): void {
  const { reminders, crashReporter } = useServices();
  useEffect(() => {
    const refreshPermission = (): void => {
      reminders
        .getPermission()
        .then(getPermissionStore(reminders).setState, (error: unknown) =>
          crashReporter.reportError('reminders.permission', error),
        );
    };
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [reminders, crashReporter]);
}

export function useReminderPermission() {
  const { reminders } = useServices();
  const store = getPermissionStore(reminders);
  return {
    permission: useStore(store),
    requestPermission: async () => store.setState(await reminders.requestPermission()),
  };
}
