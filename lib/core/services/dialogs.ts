import { ActionSheetIOS, Alert } from 'react-native';

import { t } from '@/lib/i18n';

export type DialogOption = { label: string; isDestructive?: boolean };
export type ConfirmRequest = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export interface Dialogs {
  confirm(request: ConfirmRequest): Promise<boolean>;
  /** Shows an action sheet. Resolves to the chosen option, or undefined on cancel. */
  choose<Option extends DialogOption>(
    title: string,
    options: readonly Option[],
  ): Promise<Option | undefined>;
}

export const deviceDialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [
        { text: cancelLabel ?? t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ]);
    }),
  choose: (title, options) =>
    new Promise((resolve) => {
      ActionSheetIOS.showActionSheetWithOptions(
        {
          title,
          options: [...options.map(({ label }) => label), t('common.cancel')],
          cancelButtonIndex: options.length,
          destructiveButtonIndex: options.flatMap((option, index) =>
            option.isDestructive ? index : [],
          ),
        },
        (index) => resolve(options[index]),
      );
    }),
};
