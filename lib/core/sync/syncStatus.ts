import type { CloudErrorCode } from '@/lib/core/services/cloudError';

import type { ZoneMarker } from './syncState';

/** A question that the user must answer before any record is exchanged. */
export type SyncDecision = {
  kind:
    | 'existingData' // This phone has never synced, and iCloud holds data.
    | 'accountChanged' // This phone's data belongs to another iCloud account.
    | 'deletedElsewhere' // Another device ran "Delete all data".
    | 'uploadAgain'; // iCloud no longer holds this phone's data.
  accountId: string;
  /** The marker in that account's zone; null if it has no data. */
  marker: ZoneMarker | null;
};

export type SyncProblem =
  | 'offline'
  | 'signedOut'
  | 'restricted'
  | 'accountUnavailable'
  | 'storageFull'
  | 'busy'
  | 'updateRequired'
  | 'misconfigured'
  | 'failed';

export type SyncProgress = {
  stage: 'downloading' | 'uploading' | 'downloadingPhotos';
  completedCount: number;
  /** Null while downloading records, because CloudKit gives no total. */
  totalCount: number | null;
};

export type SyncStatus = {
  /** False until the first run since launch has ended. */
  hasRun: boolean;
  isRunning: boolean;
  progress: SyncProgress | null;
  /** The outcome of the last run. */
  problem: SyncProblem | null;
  decision: SyncDecision | null;
};

const PROBLEM_BY_CODE: Partial<Record<CloudErrorCode, SyncProblem>> = {
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  notAuthenticated: 'signedOut',
  managedAccountRestricted: 'restricted',
  accountTemporarilyUnavailable: 'accountUnavailable',
  quotaExceeded: 'storageFull',
  requestRateLimited: 'busy',
  serviceUnavailable: 'busy',
  serverResponseLost: 'busy',
  zoneBusy: 'busy',
  badContainer: 'misconfigured',
  missingEntitlement: 'misconfigured',
  invalidArguments: 'misconfigured',
  serverRejectedRequest: 'misconfigured',
  permissionFailure: 'misconfigured',
};

export function toSyncProblem(code: CloudErrorCode): SyncProblem {
  return PROBLEM_BY_CODE[code] ?? 'failed';
}

/** Whether `problem` is an ordinary state of the phone, which is not reported as an error. */
export function isDeviceCondition(problem: SyncProblem): boolean {
  return ['offline', 'signedOut', 'restricted', 'accountUnavailable'].includes(problem);
}

/** Whether `problem` can end without the user doing anything, so that a timed retry is useful. */
export function isTransient(problem: SyncProblem): boolean {
  return ['offline', 'busy', 'failed'].includes(problem);
}
