import { useEffect } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { AppText, HintText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { Column, Surface } from '@/components/ui/layout';
import type { DialogOption, Dialogs } from '@/lib/core/services/dialogs';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme/tokens';

type DialogContent = { title: string; message?: string; options: readonly DialogOption[] };
type OpenDialog = DialogContent & { resolve(index: number): void };

const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}

function openDialog(content: DialogContent): Promise<number> {
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...content, resolve } }));
}

/** Stands in for the system alert and action sheet. `DialogHost` must be rendered. */
export const standInDialogs: Dialogs = {
  async confirm({ title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive }) {
    const options = [{ label: confirmLabel, isDestructive }, { label: cancelLabel }];
    return (await openDialog({ title, message, options })) === 0;
  },
  async choose(title, options) {
    return options[
      await openDialog({ title, options: [...options, { label: t('common.cancel') }] })
    ];
  },
};

export function DialogHost() {
  const dialog = useDialogStore((state) => state.dialog);
  useEffect(() => closeDialog, []);
  if (!dialog) return null;
  return (
    <Modal transparent aria-label={dialog.title}>
      <Column fill justify="center" style={styles.backdrop}>
        <Surface testID="dialog">
          <AppText variant="rowTitle" align="center">
            {dialog.title}
          </AppText>
          {dialog.message ? <HintText align="center">{dialog.message}</HintText> : null}
          {dialog.options.map(({ label, isDestructive }, index) => (
            <AppButton
              key={label}
              label={label}
              variant={isDestructive ? 'danger' : 'tonal'}
              onPress={() => {
                closeDialog();
                dialog.resolve(index);
              }}
            />
          ))}
        </Surface>
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: '#0007', padding: 2 * spacing.gutter },
});
