import { Redirect, useLocalSearchParams } from 'expo-router';

import { BadgeArtwork } from './BadgeArtwork';
import { BadgeStatus } from './BadgeStatus';
import { useHabitSummary } from './useHabitSummary';

import { AppText } from '@/components/ui/AppText';
import { FormSheet } from '@/components/ui/FormSheet';
import { useCloseSheet } from '@/components/ui/useCloseSheet';
import { AppButton } from '@/components/ui/buttons';
import { Column } from '@/components/ui/layout';
import { t } from '@/lib/i18n';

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
