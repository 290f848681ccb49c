import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAvoidingView, type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollToFieldContext, useFieldScroll } from '@/components/ui/fieldScroll';
import { PageFrame } from '@/components/ui/pages';
import { usePalette } from '@/lib/theme/palette';
import { spacing } from '@/lib/theme/tokens';

type Props = Omit<ComponentProps<typeof PageFrame>, 'topInset' | 'bottomInset'> & {
  header?: ReactNode;
};

/** A full-screen page outside the navigator. Its footer stays above the keyboard. */
export function OnboardingPage({ header, ...pageProps }: Props) {
  const insets = useSafeAreaInsets();
  const { scrollToField, ...refs } = useFieldScroll<ScrollView>();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, for which the footer has padding.
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, backgroundColor: usePalette().canvas }}
    >
      <View style={{ paddingTop: insets.top }}>{header}</View>
      <ScrollToFieldContext value={scrollToField}>
        <PageFrame
          {...pageProps}
          {...refs}
          isAboveKeyboard
          topInset={spacing.md}
          bottomInset={insets.bottom}
        />
      </ScrollToFieldContext>
    </KeyboardAvoidingView>
  );
}
