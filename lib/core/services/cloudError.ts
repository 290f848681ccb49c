/** CloudKit's error case names, plus the four codes that the Swift module adds. */
export const CLOUD_ERROR_CODES = [
  'accountTemporarilyUnavailable',
  'assetFileModified',
  'assetFileNotFound',
  'badContainer',
  'changeTokenExpired',
  'invalidArguments',
  'limitExceeded',
  'managedAccountRestricted',
  'missingEntitlement',
  'networkFailure',
  'networkUnavailable',
  'notAuthenticated',
  'permissionFailure',
  'quotaExceeded',
  'requestRateLimited',
  'serverRecordChanged',
  'serverRejectedRequest',
  'serverResponseLost',
  'serviceUnavailable',
  'unknownItem',
  'userDeletedZone',
  'zoneBusy',
  'zoneNotFound',
  // The signed-in account is not the request's `accountId`.
  'accountChanged',
  // `zoneNotFound` after the user reset the iCloud Keychain; the zone's records are unreadable.
  'encryptedDataReset',
  // The zone does not hold the request's `requiredRecord`.
  'requiredRecordChanged',
  'unknown',
] as const;

export type CloudErrorCode = (typeof CLOUD_ERROR_CODES)[number];
export type CloudFailure = { code: CloudErrorCode; retryAfterSeconds?: number };

export class CloudError extends Error {
  readonly code: CloudErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor({ code, retryAfterSeconds }: CloudFailure) {
    super(`The CloudKit call failed with code "${code}"`);
    this.name = 'CloudError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasCloudErrorCode(error: unknown, ...codes: CloudErrorCode[]): boolean {
  return error instanceof CloudError && codes.includes(error.code);
}
