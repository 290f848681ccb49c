import { AppText, HintText } from '@/components/ui/AppText';
import { Column, Divider, Row } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { t } from '@/lib/i18n';

import { BadgeArtwork } from './BadgeArtwork';
import { BadgeStatus } from './BadgeStatus';
import { useHabitSummary } from './useHabitSummary';

const ARTWORK_SIZE = 72;

export function BadgesScreen() {
  const { badges } = useHabitSummary();
  const count = badges.filter(({ earnedDay }) => earnedDay !== null).length;
  return (
    <StackPage
      title={t('habits.badges.title')}
      subtitle={t('habits.badges.earnedCount', { count, total: badges.length })}
    >
      <Column gap="md">
        {badges.map((badge) => (
          <Column key={badge.code} gap="md">
            <Row gap="lg" accessible>
              <BadgeArtwork
                name={badge.code}
                size={ARTWORK_SIZE}
                isLocked={badge.earnedDay === null}
              />
              <Column fill gap="xxs">
                <AppText variant="rowTitle">{t(`habits.badges.names.${badge.code}`)}</AppText>
                <HintText>{t(`habits.badges.descriptions.${badge.code}`)}</HintText>
                <BadgeStatus badge={badge} />
              </Column>
            </Row>
            <Divider />
          </Column>
        ))}
        <HintText>{t('habits.badges.keptNote')}</HintText>
      </Column>
    </StackPage>
  );
}
