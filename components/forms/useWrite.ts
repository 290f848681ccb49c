import { useCallback, useRef, useState } from 'react';

import { useToast } from '@/components/ui/toast';
import type { CollectionName, RecordOf } from '@/lib/core/model/records';
import { useServices } from '@/lib/core/services/context';
import { useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

type Write = () => Promise<unknown>;

/** For a write outside a form. The returned function shows a failure in a toast and never rejects. */
export function useWrite(): (write: Write) => Promise<boolean> {
  const { crashReporter } = useServices();
  const showToast = useToast();
  return useCallback(
    async (write) => {
      try {
        await write();
        return true;
      } catch (error) {
        crashReporter.reportError('storage.write', error);
        showToast({ message: t('common.saveFailed') });
        return false;
      }
    },
    [crashReporter, showToast],
  );
}

export type FormWrite = {
  isWriting: boolean;
  errorMessage: string | null;
  /** Resolves to whether `write` succeeded. Ignores a call while another is running. */
  runWrite(write: Write): Promise<boolean>;
};

/** For a form's write. A failure becomes `errorMessage`, so the form stays open with its values. */
export function useFormWrite(): FormWrite {
  const { crashReporter, haptics } = useServices();
  const isRunning = useRef(false);
  const [status, setStatus] = useState<'idle' | 'writing' | 'failed'>('idle');

  const runWrite = async (write: Write): Promise<boolean> => {
    if (isRunning.current) return false;
    isRunning.current = true;
    setStatus('writing');
    try {
      await write();
      haptics.playImpact();
      setStatus('idle');
      return true;
    } catch (error) {
      crashReporter.reportError('storage.write', error);
      setStatus('failed');
      return false;
    } finally {
      isRunning.current = false;
    }
  };

  const errorMessage = status === 'failed' ? t('common.saveFailed') : null;
  return { isWriting: status === 'writing', errorMessage, runWrite };
}

/** Returns a function that deletes records and then offers Undo. It rejects if the write fails. */
export function useDeleteWithUndo() {
  const store = useRecordStore();
  const showToast = useToast();
  const runWrite = useWrite();
  return async <Name extends CollectionName>(
    collection: Name,
    ...records: (RecordOf<Name> & { id: string })[]
  ): Promise<void> => {
    await store.deleteRecords(
      collection,
      records.map(({ id }) => id),
    );
    const restoreRecords = () => runWrite(() => store.saveRecords(collection, records));
    showToast({
      message: t('common.deleted'),
      action: { label: t('common.undo'), onPress: restoreRecords },
    });
  };
}
