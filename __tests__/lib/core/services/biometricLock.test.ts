import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { deviceBiometricLock } from '@/lib/core/services/biometricLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const ENROLLED_LEVELS = { nothing: 0, 'a passcode': 1, 'Face ID': 3 };

test.each([
  ['nothing', { success: true }, 'notSetUp'],
  ['a passcode', { success: true }, 'success'],
  ['Face ID', { success: true }, 'success'],
  ['Face ID', { success: false, error: 'user_cancel' }, 'cancelled'],
  ['Face ID', { success: false, error: 'system_cancel' }, 'cancelled'],
  ['Face ID', { success: false, error: 'lockout' }, 'failed'],
  ['Face ID', { success: false, error: 'unknown: -1004' }, 'failed'],
])('with %s enrolled, %j gives %s', async (enrolment, nativeResult, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(ENROLLED_LEVELS[enrolment]);
  authenticateAsync.mockResolvedValue(nativeResult);
  expect(await deviceBiometricLock.authenticate()).toBe(expectedResult);
});
