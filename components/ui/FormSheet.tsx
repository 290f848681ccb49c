import BottomSheet, {
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/lib/core/services/context';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { motion, radii, sizes, spacing } from '@/lib/theme/tokens';

import { IconButton, trailingIconStyle } from './buttons';
import { ScrollToFieldContext, useFieldScroll } from './fieldScroll';
import { InputComponentContext } from './LabeledInput';
import { Column, Row } from './layout';
import { PageTitle } from './pages';
import { useCloseSheet } from './useCloseSheet';

const ANIMATION = { duration: motion.standardMs, easing: Easing.out(Easing.cubic) };

/** The sheet remounts its footer when `footerComponent` changes, so content arrives by context. */
const FooterContext = createContext<ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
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

/** The frame of a route in `app/(sheets)`. Close it with `useCloseSheet`. */
export function FormSheet({ title, trailing, footer, isDirty = false, children }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { dialogs } = useServices();
  const closeSheet = useCloseSheet();
  const { scrollRef, contentRef, scrollToField } = useFieldScroll<BottomSheetScrollViewMethods>();
  const [footerHeight, setFooterHeight] = useState(sizes.button + spacing.gutter + insets.bottom);

  const requestClose = async (): Promise<void> => {
    const request = {
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    };
    if (!isDirty || (await dialogs.confirm(request))) closeSheet();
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
    <GestureHandlerRootView
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      style={styles.root}
      onAccessibilityEscape={requestClose}
    >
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
          onClose={closeSheet}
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
                <ScrollToFieldContext value={scrollToField}>
                  <Column gap="gutter">{children}</Column>
                </ScrollToFieldContext>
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
