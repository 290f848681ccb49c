import { Bar } from 'react-native-progress';

import { HeroFigure } from '@/components/ui/HeroFigure';
import { Column } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { spacing } from '@/lib/theme/tokens';

type Props = { task: 'reading' | 'saving'; completedFraction: number };

export function ImportProgress({ task, completedFraction }: Props) {
  const title = t(`transfer.progress.${task}.title`);
  const palette = usePalette();
  const percent = Math.round(completedFraction * 100);
  return (
    <StackPage title={title} subtitle={t(`transfer.progress.${task}.help`)}>
      <Column
        gap="sm"
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <HeroFigure value={String(percent)} unit="%" />
        <Bar
          progress={completedFraction}
          animated={false}
          width={null}
          height={spacing.sm}
          borderWidth={0}
          color={palette.action}
          unfilledColor={palette.inputFill}
        />
      </Column>
    </StackPage>
  );
}
