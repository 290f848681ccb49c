import { AppButton } from '@/components/ui/buttons';
import { ErrorText } from '@/components/ui/Field';
import { Row } from '@/components/ui/layout';
import { useCloseSheet } from '@/components/ui/useCloseSheet';
import { t } from '@/lib/i18n';

import type { FormWrite } from './useWrite';

type Props = {
  formWrite: FormWrite;
  onSave(): void;
  /** Adds a Delete button, which closes the sheet once the returned promise resolves. */
  onDelete?(): Promise<void>;
};

/** The footer of a form sheet. */
export function SaveBar({ formWrite, onSave, onDelete }: Props) {
  const closeSheet = useCloseSheet();
  const deleteAndClose = async (): Promise<void> => {
    if (onDelete && (await formWrite.runWrite(onDelete))) closeSheet();
  };
  return (
    <>
      <ErrorText message={formWrite.errorMessage} />
      <Row align="stretch">
        {onDelete && (
          <AppButton
            label={t('common.delete')}
            variant="danger"
            onPress={deleteAndClose}
            style={{ flex: 1 }}
          />
        )}
        <AppButton
          label={t('common.save')}
          isBusy={formWrite.isWriting}
          onPress={onSave}
          style={{ flex: 2 }}
        />
      </Row>
    </>
  );
}
