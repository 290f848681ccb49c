import { useWrite } from '@/components/forms/useWrite';
import { useToast } from '@/components/ui/toast';
import type { ImportBatch } from '@/lib/core/csv/importBatches';
import { useServices } from '@/lib/core/services/context';
import { useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

/** Returns a function that asks first and resolves to whether the import was removed. */
export function useUndoImport(): (batch: ImportBatch) => Promise<boolean> {
  const { dialogs } = useServices();
  const store = useRecordStore();
  const runWrite = useWrite();
  const showToast = useToast();
  return async ({ ids }) => {
    const isConfirmed = await dialogs.confirm({
      title: t('transfer.undo.title', { count: ids.length }),
      message: t('transfer.undo.message'),
      confirmLabel: t('transfer.undo.confirm'),
      isDestructive: true,
    });
    const isRemoved =
      isConfirmed && (await runWrite(() => store.deleteRecords('measurements', ids)));
    if (isRemoved) showToast({ message: t('transfer.undo.done') });
    return isRemoved;
  };
}
