import Constants from 'expo-constants';
import { type Href, router } from 'expo-router';
import type { ComponentProps } from 'react';

import { useWrite } from '@/components/forms/useWrite';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { SubscriptionRow } from '@/components/premium/SubscriptionRow';
import { UnitPicker } from '@/components/setup/GoalFields';
import { PHASE_ICONS } from '@/components/setup/PhaseFields';
import { SyncRow } from '@/components/sync/SyncRow';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/layout';
import { TabPage } from '@/components/ui/pages';
import { ListRow, SwitchRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { type Profile, PROFILE_ID } from '@/lib/core/model/records';
import { formatMeasurement } from '@/lib/core/model/units';
import {
  useCurrentGoal,
  useCurrentPhase,
  useProfile,
  useRecordStore,
} from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';

function LinkRow({ href, ...rowProps }: ComponentProps<typeof ListRow> & { href: Href }) {
  return <ListRow {...rowProps} onPress={() => router.navigate(href)} />;
}

export function MeScreen() {
  const store = useRecordStore();
  const runWrite = useWrite();
  const { unit, medication, isWeightTrackingPaused } = useProfile();
  const { weightKg, greenPct, yellowPct } = useCurrentGoal();
  const { phase, date } = useCurrentPhase();
  const updateProfile = (fields: Partial<Profile>) =>
    runWrite(() => store.patchRecord('profiles', PROFILE_ID, fields));

  return (
    <TabPage title={t('common.tabs.me')}>
      <Section title={t('me.plan')}>
        <LinkRow
          href="/phase"
          icon={PHASE_ICONS[phase]}
          title={t('me.phase')}
          subtitle={t('me.phaseSince', {
            phase: t(`common.phase.${phase}`),
            date: formatFullDate(date),
          })}
        />
        <LinkRow
          href="/goal"
          icon="locate-outline"
          title={t('me.goal')}
          subtitle={t('me.goalSummary', {
            value: formatMeasurement('weight', weightKg, unit),
            greenPct,
            yellowPct,
          })}
        />
        <LinkRow
          href="/medication"
          icon="medkit-outline"
          title={t('me.medication')}
          subtitle={medication ? t(`common.medication.${medication}`) : t('me.notSet')}
        />
        <LinkRow href="/triggers" icon="flash-outline" title={t('me.triggers')} />
        <LinkRow href="/plan-history" icon="time-outline" title={t('me.planHistory')} />
      </Section>
      <Section title={t('me.preferences')} gap="md">
        <UnitPicker value={unit} onChange={(value) => updateProfile({ unit: value })} />
        <Column>
          <LinkRow href="/reminders" icon="notifications-outline" title={t('me.reminders')} />
          <SwitchRow
            icon="eye-off-outline"
            title={t('me.pause')}
            subtitle={t('me.pauseHint')}
            value={isWeightTrackingPaused}
            onChange={(value) => updateProfile({ isWeightTrackingPaused: value })}
          />
          <LinkRow href="/muted" icon="volume-mute-outline" title={t('me.muted')} />
          <SubscriptionRow />
        </Column>
      </Section>
      <Section title={t('me.data')}>
        <LinkRow href="/report" icon="document-text-outline" title={t('me.report')} />
        <SyncRow />
        <LinkRow href="/import" icon="download-outline" title={t('me.import')} />
        <LinkRow href="/export" icon="share-outline" title={t('me.export')} />
        <LinkRow href="/delete-data" icon="trash-outline" title={t('me.deleteData')} />
      </Section>
      <Section title={t('me.about')}>
        <LinkRow href="/method" icon="help-circle-outline" title={t('me.method')} />
        <LinkRow href="/tips" icon="bulb-outline" title={t('me.tips')} />
      </Section>
      <Column gap="md">
        <LegalLinks />
        <AppText variant="caption" color="secondaryText" align="center">
          {t('common.disclaimer')}
        </AppText>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('me.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </Column>
    </TabPage>
  );
}
