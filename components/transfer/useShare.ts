import { useState } from 'react';

import { useToast } from '@/components/ui/toast';
import { useServices } from '@/lib/core/services/context';
import type { Documents } from '@/lib/core/services/documents';
import { t } from '@/lib/i18n';

/** Shares one document at a time and shows a failure in a toast. */
export function useShare() {
  const { documents, crashReporter } = useServices();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  const share = async (shareDocument: (documents: Documents) => Promise<void>): Promise<void> => {
    if (isSharing) return;
    setIsSharing(true);
    try {
      await shareDocument(documents);
    } catch (error) {
      crashReporter.reportError('documents.share', error);
      showToast({ message: t('transfer.shareFailed') });
    } finally {
      setIsSharing(false);
    }
  };
  return { isSharing, share };
}
