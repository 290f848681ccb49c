import { ActivityIndicator } from 'react-native';
import { Bar } from 'react-native-progress';

import { HintText } from '@/components/ui/AppText';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Column, Row } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { spacing } from '@/lib/theme/tokens';

/** The indicator is native, so it keeps turning while the parser occupies the JavaScript thread. */
export function ReadingProgress() {
  return (
    <StackPage title={t('transfer.importTitle')}>
      <Column fill justify="center">
        <Row justify="center" role="status">
          <ActivityIndicator color={usePalette().action} aria-hidden />
          <HintText>{t('transfer.progress.reading')}</HintText>
        </Row>
      </Column>
    </StackPage>
  );
}

export function SavingProgress({ completedFraction }: { completedFraction: number }) {
  const palette = usePalette();
  const percent = Math.round(completedFraction * 100);
  return (
    <StackPage
      title={t('transfer.progress.savingTitle')}
      subtitle={t('transfer.progress.savingHelp')}
    >
      <Column
        gap="sm"
        accessible
        role="progressbar"
        aria-label={t('transfer.progress.savingTitle')}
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
