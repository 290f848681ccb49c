export interface CrashReporter {
  /**
   * Reports a handled error. Only `code`, the error's class and its stack leave the phone.
   * `code` must be a constant such as 'storage.write', never user data.
   */
  reportError(code: string, error?: unknown): void;
}
