import type { AuthenticationResult, BiometricLock } from '@/lib/core/services/biometricLock';

type Scenario = AuthenticationResult | 'error' | 'pending';

/** Answers each prompt with the next of the comma-separated `scenarios`; the last one repeats. */
export function createStandInBiometricLock(scenarios: string | null) {
  const answers = (scenarios ?? 'success').split(',') as Scenario[];
  const lock: BiometricLock & { promptCount: number } = {
    promptCount: 0,
    async authenticate() {
      const answer = answers[Math.min(lock.promptCount, answers.length - 1)] ?? 'failed';
      lock.promptCount += 1;
      if (answer === 'error') throw new Error('Injected authentication failure');
      return answer === 'pending' ? new Promise<never>(() => undefined) : answer;
    },
  };
  return lock;
}
