import type { Clock } from '@/lib/core/services/clock';
import type { KeyValueStorage } from '@/lib/core/services/storage';

export type StandInOptions = {
  storage: KeyValueStorage;
  clock: Clock;
  /** Scenario controls: the preview's query parameters, or a test's `controls`. */
  controls: URLSearchParams;
};
