import BottomSheet, {
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, Pressable, StyleSheet, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InputComponentContext } from './LabeledInput';
import { IconButton, trailingIconStyle } from './buttons';
import { Column, Row } from './layout';
import { PageTitle } from './pages';

import { useServices } from '@/lib/core/services/context';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { motion, radii, sizes, spacing } from '@/lib/theme/tokens';

const ANIMATION = { duration: motion.standardMs, easing: Easing.out(Easing.cubic) };

/** The sheet remounts its footer when `footerComponent` changes, so content arrives by context. */
const FooterContext = createContext<ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

/** Scrolls the focused input to the top of the sheet once the keyboard is open. */
function useKeyboardScroll() {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, top - 2 * sizes.row) });
      });
    });
    return () => subscription.remove();
  }, []);
  return { scrollRef, contentRef };
}

type Props = PropsWithChildren<{
  title: string;
  /** Shown beside the close button. */
  trailing?: ReactNode;
  /** Stays visible above the keyboard. */
  footer: ReactNode;
  /** While true, closing asks before it discards the input. */
  isDirty?: boolean;
}>;

/** The frame of a route in `app/(sheets)`. Close it with `router.back()`. */
export function FormSheet({ title, trailing, footer, isDirty = false, children }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { dialogs } = useServices();
  const { scrollRef, contentRef } = useKeyboardScroll();
  const [footerHeight, setFooterHeight] = useState(sizes.button + spacing.gutter + insets.bottom);

  const requestClose = async (): Promise<void> => {
    const request = {
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    };
    if (!isDirty || (await dialogs.confirm(request))) router.back();
  };

  const footerContent = (
    <Column
      gap="sm"
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[
        styles.footer,
        { backgroundColor: palette.canvas, paddingBottom: Math.max(insets.bottom, spacing.lg) },
      ]}
    >
      {footer}
    </Column>
  );

  const titleActions = (
    <Row>
      {trailing}
      <IconButton
        label={t('common.close')}
        icon="close"
        color="secondaryText"
        onPress={requestClose}
        style={trailingIconStyle}
      />
    </Row>
  );

  return (
    <GestureHandlerRootView style={styles.root} onAccessibilityEscape={requestClose}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={requestClose}
        style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: palette.scrim }]}
      />
      <FooterContext value={footerContent}>
        <BottomSheet
          // An accessible container would hide its fields from VoiceOver.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          topInset={insets.top + spacing.md}
          enablePanDownToClose={!isDirty}
          onClose={() => router.back()}
          keyboardBlurBehavior="restore"
          backgroundComponent={null}
          handleComponent={SheetHandle}
          footerComponent={SheetFooter}
          style={[styles.sheet, { backgroundColor: palette.canvas }]}
        >
          <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <View
              ref={contentRef}
              style={[styles.content, { paddingBottom: footerHeight + spacing.md }]}
            >
              <PageTitle title={title} trailing={titleActions} />
              <InputComponentContext value={BottomSheetTextInput}>
                <Column gap="gutter">{children}</Column>
              </InputComponentContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
    </GestureHandlerRootView>
  );
}

function SheetHandle() {
  return <View style={[styles.handle, { backgroundColor: usePalette().divider }]} />;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  scrim: { opacity: 0.45 },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    width: 36,
    height: 5,
    borderRadius: radii.pill,
    alignSelf: 'center',
    marginVertical: spacing.sm,
  },
  content: { paddingHorizontal: spacing.gutter, gap: spacing.sm },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
