import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/buttons';
import { Column, Row, Surface } from '@/components/ui/layout';
import { SourceLinks } from '@/components/ui/SourceLinks';
import { getTipOfTheDay } from '@/lib/content/tips';
import { useToday } from '@/lib/core/services/today';
import { useCurrentPhase, useProfile } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

export function TipOfTheDay() {
  const { phase } = useCurrentPhase();
  const tip = getTipOfTheDay(phase, useProfile(), useToday());
  return (
    <Surface gap="xs">
      <Row justify="space-between">
        <Column fill>
          <AppText variant="caption" color="secondaryText">
            {t(`insights.tips.caption.${phase}`)}
          </AppText>
        </Column>
        <TextButton
          label={t('insights.tips.seeAll')}
          align="center"
          onPress={() => router.navigate('/tips')}
        />
      </Row>
      <AppText>{tip.text}</AppText>
      <SourceLinks sourceIds={tip.sourceIds} />
    </Surface>
  );
}
