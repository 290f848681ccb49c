import { createStore } from 'zustand/vanilla';

import { CloudError, hasCloudErrorCode } from '@/lib/core/services/cloudError';

import { connectToZone } from './connect';
import { deleteReplacedFiles, downloadMissingPhotos } from './photoAssets';
import { pullChanges, pullSkippedRecords } from './pull';
import { pushChanges } from './push';
import { type SyncDependencies, SyncRun } from './syncRun';
import {
  createLink,
  isErasingValue,
  isSyncEnabledValue,
  pendingDeletionsValue,
  syncLinkValue,
} from './syncState';
import {
  isDeviceCondition,
  isTransient,
  type SyncDecision,
  type SyncProblem,
  type SyncStatus,
  toSyncProblem,
} from './syncStatus';
import { finishPendingDeletions } from './zone';

type Outcome = Partial<Pick<SyncStatus, 'problem' | 'decision'>>;

const MAX_RESTART_COUNT = 2;
const PROBLEM_BY_ACCOUNT_STATUS = {
  noAccount: 'signedOut',
  restricted: 'restricted',
  temporarilyUnavailable: 'accountUnavailable',
  couldNotDetermine: 'failed',
} satisfies Record<string, SyncProblem>;

/** Whether the account, zone or token changed during a run, which connecting again resolves. */
function needsRestart(error: unknown): boolean {
  return hasCloudErrorCode(
    error,
    'accountChanged',
    'changeTokenExpired',
    'encryptedDataReset',
    'requiredRecordChanged',
    'serverRecordChanged',
    'userDeletedZone',
    'zoneNotFound',
  );
}

/** Runs the sync loop, one run at a time. `startSyncScheduler` decides when. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({
    hasRun: false,
    isRunning: false,
    progress: null,
    problem: null,
    decision: null,
  }));

  /** The time before which iCloud has asked for no request. */
  retryAfterTime = 0;

  private currentRun: SyncRun | null = null;
  private activeLoop: Promise<void> | null = null;
  private isRunRequested = false;
  private suspensionCount = 0;
  private hasRetriedUnreadable = false;
  private readonly versionsWithoutAsset = new Set<string>();
  private readonly reportedCodes = new Set<string>();

  constructor(readonly dependencies: SyncDependencies) {}

  /** Resolves after a run that started no earlier than this call. Never rejects. */
  sync(): Promise<void> {
    this.isRunRequested = true;
    this.activeLoop ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.activeLoop;
  }

  /** Stops the current run and any requested one, without waiting for the network. */
  cancelRun(): void {
    this.isRunRequested = false;
    if (this.currentRun) this.currentRun.isCancelled = true;
  }

  /** Cancels the current run, calls `task`, then syncs again. */
  async runExclusive(task: () => Promise<void>): Promise<void> {
    this.suspensionCount += 1;
    this.cancelRun();
    try {
      await task();
      this.status.setState({ problem: null, decision: null, progress: null });
    } finally {
      this.suspensionCount -= 1;
      void this.sync();
    }
  }

  setEnabled(isEnabled: boolean): Promise<void> {
    const { store } = this.dependencies;
    return this.runExclusive(() => store.setDeviceValue(isSyncEnabledValue, isEnabled));
  }

  /** Records the user's consent for exactly the account and generation in `decision`. */
  acceptDecision({ accountId, marker }: SyncDecision): Promise<void> {
    const { store, createId } = this.dependencies;
    const newMarker = { generationId: createId(), instanceId: createId() };
    const link = createLink(accountId, marker ?? newMarker, marker !== null);
    return this.runExclusive(() => store.setDeviceValue(syncLinkValue, link));
  }

  /** Keeps this phone's data and turns sync off. */
  declineDecision({ kind }: SyncDecision): Promise<void> {
    const { store } = this.dependencies;
    return this.runExclusive(async () => {
      await store.setDeviceValue(isSyncEnabledValue, false);
      if (kind !== 'deletedElsewhere') return;
      await store.updateDeviceValue(
        syncLinkValue,
        (link) => link && { ...link, isKeptLocally: true },
      );
    });
  }

  private async runWhileRequested(): Promise<void> {
    const { cloud, store, clock } = this.dependencies;
    while (this.isRunRequested) {
      this.isRunRequested = false;
      const isSuspended = this.suspensionCount > 0 || store.getDeviceValue(isErasingValue);
      if (cloud.isSupported && !isSuspended && clock.now() >= this.retryAfterTime) {
        await this.runOnce();
      }
    }
    this.activeLoop = null;
  }

  private async runOnce(): Promise<void> {
    const dependencies = { ...this.dependencies, reportError: (code: string) => this.report(code) };
    const run = new SyncRun(dependencies, (progress) => this.status.setState({ progress }));
    this.currentRun = run;
    this.status.setState({ isRunning: true });
    const outcome = await this.runWithRestarts(run, MAX_RESTART_COUNT);
    this.currentRun = null;
    const result = run.isCancelled
      ? {}
      : { hasRun: true, problem: null, decision: null, ...outcome };
    this.status.setState({ ...result, isRunning: false, progress: null });
  }

  private async runWithRestarts(run: SyncRun, restartCount: number): Promise<Outcome> {
    try {
      return await this.runPass(run);
    } catch (error) {
      if (run.isCancelled) return {};
      if (restartCount > 0 && needsRestart(error))
        return this.runWithRestarts(run, restartCount - 1);
      const cloudError = error instanceof CloudError ? error : null;
      const problem = toSyncProblem(cloudError?.code ?? 'unknown');
      // A full iCloud also sends a delay, but it must not stop pulls.
      if (problem === 'busy' && cloudError?.retryAfterSeconds) {
        this.retryAfterTime = this.dependencies.clock.now() + cloudError.retryAfterSeconds * 1000;
      }
      if (!isDeviceCondition(problem)) this.report(cloudError?.code ?? 'localFailure');
      // An unanswered question stays on screen while iCloud is unreachable.
      return { problem, decision: isTransient(problem) ? this.status.getState().decision : null };
    }
  }

  private async runPass(run: SyncRun): Promise<Outcome> {
    // An interrupted run can leave the file of a deleted photo, which must not wait for iCloud.
    await deleteReplacedFiles(run);
    const isEnabled = run.store.getDeviceValue(isSyncEnabledValue);
    if (!isEnabled && run.store.getDeviceValue(pendingDeletionsValue).length === 0) return {};
    const account = await run.cloud.getAccount();
    if (account.status !== 'available')
      return { problem: PROBLEM_BY_ACCOUNT_STATUS[account.status] };
    await finishPendingDeletions(run, account.accountId);
    if (!isEnabled) return {};

    const connection = await connectToZone(run, account.accountId);
    if (connection === 'empty') return {};
    return connection === 'connected' ? this.exchangeRecords(run) : { decision: connection };
  }

  private async exchangeRecords(run: SyncRun): Promise<Outcome> {
    await this.pullRecords(run);
    const pushOutcome = await pushChanges(run).catch(async (error: unknown) => {
      if (hasCloudErrorCode(error, 'quotaExceeded')) await this.updatePhotoFiles(run);
      throw error;
    });
    // The second pull moves the token past this phone's own upload.
    if (pushOutcome !== 'unchanged') await pullChanges(run);
    await this.updatePhotoFiles(run);

    const { retryNames, unreadableNames } = run.link;
    if (unreadableNames.length > 0) return { problem: 'updateRequired' };
    if (retryNames.length > 0 || pushOutcome === 'incomplete') return { problem: 'failed' };
    await run.updateLink({ lastSyncedAt: this.dependencies.clock.now() });
    return {};
  }

  private async pullRecords(run: SyncRun): Promise<void> {
    // After damage to local storage, a pull from the start restores what iCloud holds.
    const damagedEntryCount = run.store.state.getState().unreadableCount;
    if (damagedEntryCount !== run.link.damagedEntryCount) {
      await run.updateLink({ token: null, damagedEntryCount });
    }
    await pullChanges(run);
    await pullSkippedRecords(run, run.link.retryNames);
    // Only an update of the app makes these readable, so once per launch is enough.
    if (!this.hasRetriedUnreadable) await pullSkippedRecords(run, run.link.unreadableNames);
    this.hasRetriedUnreadable = true;
  }

  private async updatePhotoFiles(run: SyncRun): Promise<void> {
    await deleteReplacedFiles(run);
    await downloadMissingPhotos(run, this.versionsWithoutAsset);
  }

  /** Reports each code once per launch. */
  private report(code: string): void {
    if (!this.reportedCodes.has(code)) this.dependencies.reportError(code);
    this.reportedCodes.add(code);
  }
}
