import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { IconButton, TextButton, trailingIconStyle } from './buttons';
import { Column, Row } from './layout';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

type Toast = { message: string; action?: { label: string; onPress(): void } };

const MESSAGE_DURATION_MS = 2500;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar and the action bar above it. */
const BOTTOM_OFFSET = 2 * sizes.row;

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Returns `showToast`. A toast appears under an open sheet, so a sheet shows its errors inline. */
export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  const backgroundColor = usePalette().text;
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  // Reaching the action with VoiceOver can take longer than any timeout.
  const isPersistent = useIsScreenReaderEnabled() && toast?.action !== undefined;

  useEffect(() => {
    if (!toast) return;
    const { message, action } = toast;
    AccessibilityInfo.announceForAccessibility(
      action ? t('common.messageWithAction', { message, label: action.label }) : message,
    );
    if (isPersistent) return;
    const timer = setTimeout(
      () => setToast(null),
      action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, isPersistent]);

  const runAction = (): void => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.container, { bottom, pointerEvents: toast.action ? 'auto' : 'none' }]}>
          <Row role="status" style={[styles.toast, { backgroundColor }]}>
            <Column fill>
              <AppText variant="label" color="canvas">
                {toast.message}
              </AppText>
            </Column>
            {toast.action && (
              <TextButton
                label={toast.action.label}
                color="actionFill"
                align="center"
                onPress={runAction}
              />
            )}
            {isPersistent && (
              <IconButton
                label={t('common.dismiss', { title: toast.message })}
                icon="close"
                color="canvas"
                onPress={() => setToast(null)}
                style={trailingIconStyle}
              />
            )}
          </Row>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  toast: {
    borderRadius: radii.surface,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
