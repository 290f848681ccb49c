import type { CrashReporter } from '@/lib/core/services/crashReporter';

export const consoleCrashReporter: CrashReporter = {
  reportError: (code) => console.warn(`Handled error: ${code}`),
};
