import { useWrite } from '@/components/forms/useWrite';
import { HintText } from '@/components/ui/AppText';
import { AppButton, TextButton } from '@/components/ui/buttons';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/pages';
import { SwitchRow } from '@/components/ui/rows';
import { useToast } from '@/components/ui/toast';
import {
  type CravingPeak,
  CRAVINGS_WINDOW_DAYS,
  MIN_CRAVINGS_LOG_COUNT,
} from '@/lib/core/insights/cravings';
import {
  type EditableReminderKind,
  getPeakSchedule,
  listAvailableKinds,
  type Reminder,
  type ReminderSettings,
  resolveReminder,
} from '@/lib/core/insights/reminders';
import { useServices } from '@/lib/core/services/context';
import { useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { ReminderEditor } from './ReminderEditor';
import { describeSchedule } from './scheduleText';
import { useReminderPermission } from './useReminderPermission';
import { reminderSettingsValue, useReminderSettings } from './useReminderSettings';

function describePeakReminder(isEnabled: boolean, peak: CravingPeak | null): string {
  if (!isEnabled) return t('reminders.peak.hint');
  if (peak) {
    return t('reminders.peak.schedule', { schedule: describeSchedule(getPeakSchedule(peak)) });
  }
  return t('reminders.peak.waiting', {
    logCount: MIN_CRAVINGS_LOG_COUNT,
    dayCount: CRAVINGS_WINDOW_DAYS,
  });
}

export function RemindersScreen() {
  const store = useRecordStore();
  const { reminders, crashReporter } = useServices();
  const runWrite = useWrite();
  const showToast = useToast();
  const { permission, requestPermission } = useReminderPermission();
  const { settings, context } = useReminderSettings();
  const { phase, isWeightTrackingPaused, cravingPeak } = context;

  const showFailure = (error: unknown): void => {
    crashReporter.reportError('reminders.permission', error);
    showToast({ message: t('reminders.failed') });
  };
  const askForPermission = () => void requestPermission().catch(showFailure);
  const updateSettings = (update: (current: ReminderSettings) => ReminderSettings) =>
    runWrite(() => store.updateDeviceValue(reminderSettingsValue, update));

  const editReminder = (kind: EditableReminderKind, change: Partial<Reminder>): void => {
    if (change.isEnabled) askForPermission();
    void updateSettings((current) => ({
      ...current,
      edited: {
        ...current.edited,
        [kind]: { ...resolveReminder(kind, current, phase), ...change },
      },
    }));
  };
  const setPeakEnabled = (isCravingPeakEnabled: boolean): void => {
    if (isCravingPeakEnabled) askForPermission();
    void updateSettings((current) => ({ ...current, isCravingPeakEnabled }));
  };

  return (
    <StackPage title={t('reminders.title')} subtitle={t('reminders.privacy')}>
      <Column gap="md">
        {permission === 'undetermined' && (
          <Notice
            icon="notifications-outline"
            title={t('reminders.undetermined.title')}
            message={t('reminders.undetermined.message')}
          >
            <AppButton label={t('reminders.undetermined.action')} onPress={askForPermission} />
          </Notice>
        )}
        {permission === 'denied' && (
          <Notice
            tone="warning"
            icon="notifications-off-outline"
            title={t('reminders.denied.title')}
            message={t('reminders.denied.message')}
            action={{
              label: t('common.openSettings'),
              onPress: () => reminders.openSettings().catch(showFailure),
            }}
          />
        )}
        <Column>
          {listAvailableKinds(isWeightTrackingPaused).map((kind) => (
            <ReminderEditor
              key={kind}
              kind={kind}
              reminder={resolveReminder(kind, settings, phase)}
              onChange={(change) => editReminder(kind, change)}
            />
          ))}
          <SwitchRow
            icon="timer-outline"
            title={t('reminders.kinds.cravingPeak')}
            subtitle={describePeakReminder(settings.isCravingPeakEnabled, cravingPeak)}
            value={settings.isCravingPeakEnabled}
            onChange={setPeakEnabled}
          />
        </Column>
        {isWeightTrackingPaused && <HintText>{t('reminders.weighInPaused')}</HintText>}
        {Object.keys(settings.edited).length > 0 && (
          <TextButton
            label={t('reminders.reset')}
            onPress={() => updateSettings((current) => ({ ...current, edited: {} }))}
          />
        )}
      </Column>
    </StackPage>
  );
}
