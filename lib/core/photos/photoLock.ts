import { createStore } from 'zustand/vanilla';

import type { AuthenticationResult, BiometricLock } from '@/lib/core/services/biometricLock';
import type { CrashReporter } from '@/lib/core/services/crashReporter';

/** 'locked' prompts by itself once the app is active. A result other than success waits for a tap. */
export type LockStatus =
  'locked' | 'authenticating' | 'unlocked' | Exclude<AuthenticationResult, 'success'>;

/** The part of React Native's `AppState` that the lock uses. */
type AppStateSource = {
  currentState: string | null;
  addEventListener(type: 'change', listener: (appState: string) => void): { remove(): void };
};

type Dependencies = {
  biometricLock: BiometricLock;
  crashReporter: CrashReporter;
  appState: AppStateSource;
};

/**
 * The lock that all photo screens share. iOS makes the app 'inactive' under the Face ID prompt, a
 * permission prompt and the app switcher, so that state only covers the photos. 'background' locks.
 */
export class PhotoLock {
  readonly state = createStore<{ status: LockStatus; isCovered: boolean }>(() => ({
    status: 'locked',
    isCovered: false,
  }));
  private screenCount = 0;
  private lockCount = 0;
  private subscription?: { remove(): void };

  constructor(private readonly dependencies: Dependencies) {}

  /** Registers an open screen and returns its release. The first prompts; the last release locks. */
  registerScreen(): () => void {
    const { appState } = this.dependencies;
    this.screenCount += 1;
    if (this.screenCount === 1) {
      this.subscription = appState.addEventListener('change', (next) => this.applyAppState(next));
      this.applyAppState(appState.currentState);
    }
    return () => {
      this.screenCount -= 1;
      if (this.screenCount > 0) return;
      this.subscription?.remove();
      this.lock();
    };
  }

  async requestUnlock(): Promise<void> {
    const { biometricLock, crashReporter } = this.dependencies;
    if (this.screenCount === 0 || this.state.getState().status === 'authenticating') return;
    const initialLockCount = this.lockCount;
    this.state.setState({ status: 'authenticating' });
    const result = await biometricLock.authenticate().catch((error: unknown) => {
      crashReporter.reportError('photos.authenticate', error);
      return 'failed' as const;
    });
    // A result that arrives after the user left Photos or the app must not unlock a later entry.
    if (this.lockCount !== initialLockCount) return;
    this.state.setState({ status: result === 'success' ? 'unlocked' : result });
  }

  private lock(): void {
    this.lockCount += 1;
    this.state.setState({ status: 'locked' });
  }

  private applyAppState(appState: string | null): void {
    const isCovered = appState === 'inactive' || appState === 'background';
    this.state.setState({ isCovered });
    if (appState === 'background') this.lock();
    if (!isCovered && this.state.getState().status === 'locked') void this.requestUnlock();
  }
}
