import { listPendingEntries } from './push';
import type { SyncEngine } from './syncEngine';
import { isTransient } from './syncStatus';

const WRITE_DELAY_MS = 2000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/**
 * Syncs now, shortly after a write, on an account change, and with exponential backoff after a
 * transient problem. Returns a function that stops it.
 */
export function startSyncScheduler(engine: SyncEngine): () => void {
  const { store, cloud, clock } = engine.dependencies;
  const requestSync = (): void => void engine.sync();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const unsubscribeFromStore = store.state.subscribe((state, previousState) => {
    if (state.collections === previousState.collections) return;
    clearTimeout(writeTimer);
    writeTimer = setTimeout(() => {
      // Records that a pull stored change the collections too, but leave nothing pending.
      if (listPendingEntries(store).length > 0) requestSync();
    }, WRITE_DELAY_MS);
  });

  /** A timer can fire before `retryAfterTime` by the wall clock, when the engine would not run. */
  function scheduleRetry(delayMs: number): void {
    retryTimer = setTimeout(() => {
      const remainingMs = engine.retryAfterTime - clock.now();
      if (remainingMs > 0) scheduleRetry(remainingMs);
      else requestSync();
    }, delayMs);
  }

  const unsubscribeFromStatus = engine.status.subscribe(({ isRunning, problem }, previous) => {
    if (isRunning === previous.isRunning) return;
    clearTimeout(retryTimer);
    if (isRunning) return;
    failureCount = problem && isTransient(problem) ? failureCount + 1 : 0;
    if (failureCount === 0) return;
    scheduleRetry(Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS));
  });

  const unsubscribeFromAccount = cloud.subscribeToAccountChanges(requestSync);
  requestSync();

  return () => {
    clearTimeout(writeTimer);
    clearTimeout(retryTimer);
    unsubscribeFromStore();
    unsubscribeFromStatus();
    unsubscribeFromAccount();
    engine.cancelRun();
  };
}
