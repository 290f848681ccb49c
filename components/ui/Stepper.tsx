import type { PropsWithChildren } from 'react';

import { useServices } from '@/lib/core/services/context';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii } from '@/lib/theme/tokens';

import { IconButton } from './buttons';
import { Row } from './layout';

type Props = PropsWithChildren<{
  label: string;
  spokenValue?: string;
  onStep(direction: -1 | 1): void;
  canDecrease?: boolean;
  canIncrease?: boolean;
}>;

/** Minus and plus buttons around `children`, which show the value. */
export function Stepper({
  label,
  spokenValue,
  onStep,
  canDecrease = true,
  canIncrease = true,
  children,
}: Props) {
  const { haptics } = useServices();
  const style = { backgroundColor: usePalette().actionFill, borderRadius: radii.pill };
  const applyStep = (direction: -1 | 1): void => {
    haptics.playTick();
    onStep(direction);
  };
  return (
    <Row justify="space-between">
      <IconButton
        label={t('common.decrease', { label })}
        icon="remove"
        spokenValue={spokenValue}
        disabled={!canDecrease}
        onPress={() => applyStep(-1)}
        style={style}
      />
      {children}
      <IconButton
        label={t('common.increase', { label })}
        icon="add"
        spokenValue={spokenValue}
        disabled={!canIncrease}
        onPress={() => applyStep(1)}
        style={style}
      />
    </Row>
  );
}
