import { router } from 'expo-router';

import { useWrite } from '@/components/forms/useWrite';
import { HintText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { findLeadingAlert, listAlerts, type ReboundAlert } from '@/lib/core/insights/alerts';
import { useToday } from '@/lib/core/services/today';
import {
  useCollections,
  useCurrentPhase,
  useProfile,
  useRecordStore,
} from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { sizes } from '@/lib/theme/tokens';

import { describeContext, describeRise } from './describeAlert';

function SettlingRow({ metric, hasRecentReading }: ReboundAlert) {
  const key = hasRecentReading ? 'insights.alert.settling' : 'insights.alert.stale';
  return (
    <Row>
      <Icon name="analytics-outline" color="secondaryText" size={sizes.smallIcon} />
      <Column fill>
        <HintText>{t(key, { metric: t(`insights.alert.metric.${metric}`) })}</HintText>
      </Column>
    </Row>
  );
}

/** Only the leading confirmed banner has the context and the link, so that several stay short. */
function AlertBanner({ alert, isLeading }: { alert: ReboundAlert; isLeading: boolean }) {
  const { metric, level } = alert;
  const profile = useProfile();
  const { phase } = useCurrentPhase();
  const date = useToday();
  const store = useRecordStore();
  const runWrite = useWrite();
  const dismissAlert = () =>
    runWrite(() =>
      store.saveRecord('alertDismissals', {
        id: `${metric}-${level}-${date}`,
        date,
        metric,
        level,
      }),
    );

  if (level === 'possible') {
    return (
      <Notice
        icon="analytics-outline"
        title={t('insights.alert.possibleTitle')}
        message={t('insights.alert.possibleMessage')}
        action={{ label: t('insights.alert.seeMethod'), onPress: () => router.navigate('/method') }}
        onDismiss={dismissAlert}
      />
    );
  }
  const rise = describeRise(alert, profile.unit);
  const planAction = {
    label: t('insights.alert.seePlan'),
    onPress: () => router.navigate('/plan'),
  };
  return (
    <Notice
      tone="warning"
      icon="trending-up"
      title={t('insights.alert.confirmedTitle', { metric: t(`insights.alert.metric.${metric}`) })}
      message={isLeading ? `${rise} ${describeContext(alert, profile, phase)}` : rise}
      action={isLeading ? planAction : undefined}
      onDismiss={dismissAlert}
    />
  );
}

export function AlertBanners() {
  const alerts = listAlerts(useCollections(), useToday());
  const activeAlerts = alerts.filter(({ state }) => state === 'active');
  const settlingAlerts = alerts.filter(({ state }) => state === 'settling');
  if (activeAlerts.length + settlingAlerts.length === 0) return null;

  const leadingAlert = findLeadingAlert(alerts);
  return (
    <Column gap="sm">
      {activeAlerts.map((alert) => (
        <AlertBanner key={alert.metric} alert={alert} isLeading={alert === leadingAlert} />
      ))}
      {settlingAlerts.map((alert) => (
        <SettlingRow key={alert.metric} {...alert} />
      ))}
    </Column>
  );
}
