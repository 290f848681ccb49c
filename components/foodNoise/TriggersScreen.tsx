import { router } from 'expo-router';

import { HintText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/buttons';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { BUILT_IN_TRIGGERS } from '@/lib/content/triggers';
import { useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { CounterMoveCard } from './CounterMoveCard';

export function TriggersScreen() {
  const customTriggers = useRecords('customTriggers');
  const addButton = (
    <TextButton
      label={t('foodNoise.triggers.add')}
      align="center"
      onPress={() => router.navigate('/trigger')}
    />
  );
  return (
    <StackPage title={t('foodNoise.triggers.title')} subtitle={t('foodNoise.triggers.subtitle')}>
      <Section title={t('foodNoise.triggers.own')} trailing={addButton}>
        {customTriggers.length === 0 && <HintText>{t('foodNoise.triggers.ownEmpty')}</HintText>}
        {customTriggers.map(({ id, label, counterMove, isArchived }) => (
          <ListRow
            key={id}
            title={label}
            subtitle={isArchived ? t('foodNoise.triggers.archived') : counterMove}
            onPress={() => router.navigate({ pathname: '/trigger', params: { id } })}
          />
        ))}
      </Section>
      <Section title={t('foodNoise.triggers.builtIn')} gap="md">
        {BUILT_IN_TRIGGERS.map(({ id, label, counterMove }) => (
          <CounterMoveCard key={id} caption={label} move={counterMove} />
        ))}
      </Section>
    </StackPage>
  );
}
