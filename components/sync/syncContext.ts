import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { useDeviceValue } from '@/lib/core/store/hooks';
import type { SyncEngine } from '@/lib/core/sync/syncEngine';
import { isSyncEnabledValue } from '@/lib/core/sync/syncState';
import type { SyncDecision, SyncProblem, SyncStatus } from '@/lib/core/sync/syncStatus';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncEngineContext);
  if (!engine) throw new Error('useSyncEngine requires a SyncProvider');
  return engine;
}

/** The one state that the screens show. */
export type SyncStateName =
  'unsupported' | 'off' | 'syncing' | 'upToDate' | SyncProblem | SyncDecision['kind'];

function toStateName({
  decision,
  problem,
  progress,
  isRunning,
  hasRun,
}: SyncStatus): SyncStateName {
  if (decision) return decision.kind;
  // A retry keeps showing its problem until it makes progress.
  if (problem && !progress) return problem;
  return isRunning || !hasRun ? 'syncing' : 'upToDate';
}

export function useSyncStatus(): SyncStatus & { isEnabled: boolean; stateName: SyncStateName } {
  const status = useStore(useSyncEngine().status);
  const [isEnabled] = useDeviceValue(isSyncEnabledValue);
  if (isEnabled) return { ...status, isEnabled, stateName: toStateName(status) };
  return { ...status, isEnabled, stateName: 'off', decision: null, progress: null };
}
