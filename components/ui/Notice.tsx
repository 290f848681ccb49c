import type { PropsWithChildren } from 'react';

import { t } from '@/lib/i18n';

import { AppText } from './AppText';
import { IconButton, TextButton, trailingIconStyle } from './buttons';
import { Icon, type IconName } from './Icon';
import { Column, Row, Surface } from './layout';

const TONE_COLORS = {
  neutral: { fill: 'surface', content: 'text' },
  warning: { fill: 'yellowFill', content: 'yellow' },
  error: { fill: 'redFill', content: 'red' },
} as const;

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}>;

/** A banner with an optional action and dismiss button. */
export function Notice({
  title,
  message,
  tone = 'neutral',
  icon,
  action,
  onDismiss,
  children,
}: Props) {
  const { fill, content } = TONE_COLORS[tone];
  return (
    <Surface color={fill} role={tone === 'error' ? 'alert' : undefined}>
      <Row>
        {icon && <Icon name={icon} color={content} size={20} />}
        <Column fill>
          <AppText variant="rowTitle" color={content}>
            {title}
          </AppText>
        </Column>
        {onDismiss && (
          <IconButton
            label={t('common.dismiss', { title })}
            icon="close"
            color="secondaryText"
            size={22}
            onPress={onDismiss}
            style={trailingIconStyle}
          />
        )}
      </Row>
      {message ? <AppText variant="subtitle">{message}</AppText> : null}
      {children}
      {action && <TextButton {...action} />}
    </Surface>
  );
}
