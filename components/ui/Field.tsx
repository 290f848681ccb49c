import {
  type PropsWithChildren,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { AccessibilityInfo, type View } from 'react-native';

import { sizes } from '@/lib/theme/tokens';

import { AppText, HintText } from './AppText';
import { ScrollToFieldContext } from './fieldScroll';
import { Icon } from './Icon';
import { Column, Row } from './layout';

/** An error message that VoiceOver announces when it appears. Renders nothing without `message`. */
export function ErrorText({ message }: { message?: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Row gap="xs" role="alert">
      <Icon name="alert-circle" color="red" size={sizes.smallIcon} />
      <Column fill>
        <AppText variant="subtitle" color="red">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

export type FieldProps = { label?: string; hint?: string; error?: string };

/** Takes a form field's `ref`, so that a failed submit scrolls the first invalid field into view. */
export type FocusRef = Ref<{ focus(): void }>;

type Props = PropsWithChildren<FieldProps & { focusRef?: FocusRef }>;

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, focusRef, children }: Props) {
  const viewRef = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);
  useImperativeHandle(focusRef, () => ({ focus: () => scrollToField(viewRef.current) }), [
    scrollToField,
  ]);
  return (
    <Column ref={viewRef} gap="sm">
      {label ? <AppText variant="rowTitle">{label}</AppText> : null}
      {children}
      {hint && !error ? <HintText>{hint}</HintText> : null}
      <ErrorText message={error} />
    </Column>
  );
}
