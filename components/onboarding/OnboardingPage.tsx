import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageFrame } from '@/components/ui/pages';
import { usePalette } from '@/lib/theme/palette';
import { spacing } from '@/lib/theme/tokens';

type Props = Omit<ComponentProps<typeof PageFrame>, 'topInset' | 'bottomInset'> & {
  header?: ReactNode;
};

/** A full-screen page outside the navigator. Its footer stays above the keyboard. */
export function OnboardingPage({ header, ...pageProps }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: usePalette().canvas }}
    >
      <View style={{ paddingTop: insets.top }}>{header}</View>
      <PageFrame {...pageProps} topInset={spacing.md} bottomInset={insets.bottom} />
    </KeyboardAvoidingView>
  );
}
