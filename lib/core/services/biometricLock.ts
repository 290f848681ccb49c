import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { t } from '@/lib/i18n';

export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'notSetUp';

export interface BiometricLock {
  /** Prompts for Face ID or Touch ID, with the device passcode as the fallback. */
  authenticate(): Promise<AuthenticationResult>;
}

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

export const deviceBiometricLock: BiometricLock = {
  async authenticate() {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'notSetUp';
    const result = await authenticateAsync({ promptMessage: t('photos.lock.prompt') });
    if (result.success) return 'success';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
