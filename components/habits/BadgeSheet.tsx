import { Redirect, useLocalSearchParams } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { FormSheet } from '@/components/ui/FormSheet';
import { Column } from '@/components/ui/layout';
import { useCloseSheet } from '@/components/ui/useCloseSheet';
import { t } from '@/lib/i18n';

import { BadgeArtwork } from './BadgeArtwork';
import { BadgeStatus } from './BadgeStatus';
import { useHabitSummary } from './useHabitSummary';

const ARTWORK_SIZE = 168;

export function BadgeSheet() {
  const params = useLocalSearchParams<{ code?: string }>();
  const closeSheet = useCloseSheet();
  const badge = useHabitSummary().badges.find(({ code }) => code === params.code);
  if (!badge) return <Redirect href="/badges" />;
  return (
    <FormSheet
      title={t(`habits.badges.names.${badge.code}`)}
      footer={<AppButton label={t('common.done')} variant="tonal" onPress={closeSheet} />}
    >
      <Column align="center" gap="lg">
        <BadgeArtwork name={badge.code} size={ARTWORK_SIZE} isLocked={badge.earnedDay === null} />
        <AppText align="center">{t(`habits.badges.descriptions.${badge.code}`)}</AppText>
        <BadgeStatus badge={badge} />
      </Column>
    </FormSheet>
  );
}
