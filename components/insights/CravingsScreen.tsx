import { router } from 'expo-router';

import { useIsPremium } from '@/components/premium/entitlementState';
import { PremiumGate } from '@/components/premium/PremiumGate';
import { AppText, HintText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import {
  buildHeatGrid,
  listRecentLogs,
  MIN_CRAVINGS_LOG_COUNT,
} from '@/lib/core/insights/cravings';
import type { FoodNoiseLog } from '@/lib/core/model/records';
import { useToday } from '@/lib/core/services/today';
import { useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { sizes } from '@/lib/theme/tokens';

import { CravingPatterns } from './CravingPatterns';
import { HeatGrid } from './HeatGrid';
import { ShareBar } from './ShareBar';

type Props = { logs: readonly FoodNoiseLog[] };

function UnlockProgress({ logs }: Props) {
  const isPremium = useIsPremium();
  const required = MIN_CRAVINGS_LOG_COUNT;
  return (
    <>
      <Column gap="md">
        <Column gap="xs">
          <AppText role="heading" variant="heading">
            {t('insights.cravings.unlockTitle', { count: required })}
          </AppText>
          <HintText>{t('insights.cravings.unlockMessage')}</HintText>
        </Column>
        <ShareBar
          label={t('insights.cravings.progress', { logCount: logs.length, required })}
          fraction={logs.length / required}
        />
      </Column>
      <HeatGrid grid={buildHeatGrid(logs)} isMasked />
      {!isPremium && <HintText align="center">{t('insights.cravings.premiumNote')}</HintText>}
    </>
  );
}

function LockedPreview({ logs }: Props) {
  return (
    <Column gap="lg">
      <Row>
        <Icon name="lock-closed-outline" color="secondaryText" size={sizes.smallIcon} />
        <Column fill>
          <HintText>{t('insights.cravings.ready', { count: logs.length })}</HintText>
        </Column>
      </Row>
      <HeatGrid grid={buildHeatGrid(logs)} isMasked />
    </Column>
  );
}

export function CravingsScreen() {
  const logs = listRecentLogs(useRecords('foodNoiseLogs'), useToday());
  const title = t('insights.cravings.title');
  if (logs.length < MIN_CRAVINGS_LOG_COUNT) {
    const logButton = (
      <AppButton
        label={t('insights.cravings.logAction')}
        icon="pulse-outline"
        onPress={() => router.navigate('/food-noise')}
      />
    );
    return (
      <StackPage title={title} footer={logButton}>
        <UnlockProgress logs={logs} />
      </StackPage>
    );
  }
  return (
    <StackPage title={title}>
      <PremiumGate feature="cravings" preview={<LockedPreview logs={logs} />}>
        <CravingPatterns logs={logs} />
      </PremiumGate>
    </StackPage>
  );
}
