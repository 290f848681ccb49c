import { z } from 'zod';

import { useWrite } from '@/components/forms/useWrite';
import { Notice } from '@/components/ui/Notice';
import { listAlerts } from '@/lib/core/insights/alerts';
import { shiftDate } from '@/lib/core/model/localDate';
import { formatMeasurement } from '@/lib/core/model/units';
import { useServices } from '@/lib/core/services/context';
import { useToday } from '@/lib/core/services/today';
import { defineDeviceValue } from '@/lib/core/store/deviceValue';
import { useCollections, useDeviceValue, useProfile, useRecordStore } from '@/lib/core/store/hooks';
import { changeGoal } from '@/lib/core/store/planChanges';
import { t } from '@/lib/i18n';

const DISMISSAL_DAYS = 28;
const holdOfferHiddenUntil = defineDeviceValue('holdOfferHiddenUntil', z.string(), '');

/** Offers `weightKg` as the new goal. */
export function HoldOffer({ weightKg }: { weightKg: number }) {
  const store = useRecordStore();
  const today = useToday();
  const runWrite = useWrite();
  const { dialogs } = useServices();
  const [hiddenUntil, setHiddenUntil] = useDeviceValue(holdOfferHiddenUntil);
  const value = formatMeasurement('weight', weightKg, useProfile().unit);
  const hasRisingAlert = listAlerts(useCollections(), today).some(
    ({ metric, state }) => metric === 'weight' && state === 'active',
  );
  // A short rise can raise an alert within four level weeks, and the two would contradict.
  if (today < hiddenUntil || hasRisingAlert) return null;

  const acceptOffer = async (): Promise<void> => {
    const isConfirmed = await dialogs.confirm({
      title: t('today.hold.confirmTitle', { value }),
      message: t('today.hold.confirmMessage'),
      confirmLabel: t('today.hold.confirm'),
    });
    if (isConfirmed) await runWrite(() => changeGoal(store, today, { weightKg }));
  };

  return (
    <Notice
      title={t('today.hold.title')}
      message={t('today.hold.message', { value })}
      action={{ label: t('today.hold.action'), onPress: acceptOffer }}
      onDismiss={() => runWrite(() => setHiddenUntil(shiftDate(today, DISMISSAL_DAYS)))}
    />
  );
}
