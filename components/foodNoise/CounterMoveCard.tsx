import type { PropsWithChildren } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconButton, trailingIconStyle } from '@/components/ui/buttons';
import { Column, Divider, Row, Surface } from '@/components/ui/layout';
import { SourceLinks } from '@/components/ui/SourceLinks';
import type { CounterMove } from '@/lib/content/triggers';
import { t } from '@/lib/i18n';

type Props = PropsWithChildren<{ caption: string; move: CounterMove; onDismiss?(): void }>;

/** A counter-move with its evidence and sources. `children` are its controls. */
export function CounterMoveCard({ caption, move, onDismiss, children }: Props) {
  return (
    <Surface gap="md">
      <Column gap="xs">
        <Row>
          <Column fill>
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          </Column>
          {onDismiss && (
            <IconButton
              label={t('common.dismiss', { title: move.title })}
              icon="close"
              color="secondaryText"
              size={22}
              onPress={onDismiss}
              style={trailingIconStyle}
            />
          )}
        </Row>
        <AppText role="heading" variant="heading">
          {move.title}
        </AppText>
        <AppText>{move.instructions}</AppText>
      </Column>
      {children}
      <Divider />
      <Column>
        <AppText variant="caption" color="secondaryText">
          {move.evidence}
        </AppText>
        <SourceLinks sourceIds={move.sourceIds} />
      </Column>
    </Surface>
  );
}
