import { type PropsWithChildren, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText, HintText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './layout';

import { sizes } from '@/lib/theme/tokens';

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

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <Column gap="sm">
      {label ? <AppText variant="rowTitle">{label}</AppText> : null}
      {children}
      {hint && !error ? <HintText>{hint}</HintText> : null}
      <ErrorText message={error} />
    </Column>
  );
}
