import type { PropsWithChildren, ReactNode } from 'react';

import type { SpacingName } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { Column, Row } from './layout';

type Props = PropsWithChildren<{ title: string; trailing?: ReactNode; gap?: SpacingName }>;

export function Section({ title, trailing, gap = 'none', children }: Props) {
  return (
    <Column gap={gap}>
      <Row justify="space-between" wrap>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}
