import type { DocumentServices } from '@/lib/core/services/groups/documents';

import type { StandInOptions } from '@/dev/standIns/options';

export function createDocumentStandIns(_options: StandInOptions): DocumentServices {
  return {};
}
