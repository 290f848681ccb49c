import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/lib/theme/palette';
import { sizes, spacing } from '@/lib/theme/tokens';

import { AppText, HintText } from './AppText';
import { Column, Row } from './layout';
import { useIsLargeText } from './useIsLargeText';

type TitleProps = { title: string; subtitle?: string; trailing?: ReactNode };

export function PageTitle({ title, subtitle, trailing }: TitleProps) {
  return (
    <Column>
      <Row justify="space-between" wrap={useIsLargeText()} style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </Row>
      {subtitle ? <HintText style={styles.subtitle}>{subtitle}</HintText> : null}
    </Column>
  );
}

type PageProps = PropsWithChildren<
  TitleProps & {
    /** Stays below the scrolling content, within thumb reach. */
    footer?: ReactNode;
    /** False when `children` is a list that scrolls itself; give it `listContentStyle`. */
    isScrollable?: boolean;
    scrollRef?: Ref<ScrollView>;
  }
>;

type FrameProps = PageProps & {
  topInset: number;
  bottomInset: number;
  contentRef?: Ref<View>;
  /** True inside a `KeyboardAvoidingView`, where a keyboard inset would count the keyboard twice. */
  isAboveKeyboard?: boolean;
};

export function PageFrame(props: FrameProps) {
  const {
    children,
    footer,
    isScrollable = true,
    scrollRef,
    contentRef,
    isAboveKeyboard = false,
    topInset,
    bottomInset,
    ...title
  } = props;
  const backgroundColor = usePalette().canvas;
  const paddingBottom = spacing.section + (footer ? 0 : bottomInset);
  return (
    <Column fill style={{ backgroundColor, paddingTop: topInset }}>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          automaticallyAdjustKeyboardInsets={!isAboveKeyboard}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          <Column ref={contentRef} gap="md" style={[styles.gutter, styles.grow, { paddingBottom }]}>
            <PageTitle {...title} />
            <Column gap="section" style={styles.grow}>
              {children}
            </Column>
          </Column>
        </ScrollView>
      ) : (
        <Column fill gap="md">
          <Column style={styles.gutter}>
            <PageTitle {...title} />
          </Column>
          {children}
        </Column>
      )}
      {footer ? (
        <Column
          gap="sm"
          style={[styles.gutter, styles.footer, { paddingBottom: spacing.md + bottomInset }]}
        >
          {footer}
        </Column>
      ) : null}
    </Column>
  );
}

/** The frame of a tab's screen. The tab bar covers the bottom inset. */
export function TabPage(props: PageProps) {
  return <PageFrame {...props} topInset={useSafeAreaInsets().top + spacing.md} bottomInset={0} />;
}

/** The frame of a pushed screen, under the native header with its back button. */
export function StackPage(props: PageProps) {
  return (
    <>
      <Stack.Screen options={{ title: props.title }} />
      <PageFrame {...props} topInset={0} bottomInset={useSafeAreaInsets().bottom} />
    </>
  );
}

/** The bottom padding clears the home indicator and a toast. */
export const listContentStyle = { paddingHorizontal: spacing.gutter, paddingBottom: sizes.row };

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  grow: { flexGrow: 1 },
  titleRow: { minHeight: sizes.touchTarget },
  title: { flexShrink: 1 },
  subtitle: { marginBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
});
