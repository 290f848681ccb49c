import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { TextButton } from './buttons';
import { Column, Row } from './layout';

import { usePalette } from '@/lib/theme/palette';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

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

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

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
