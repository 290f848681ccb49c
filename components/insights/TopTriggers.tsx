import { useState } from 'react';

import { CounterMoveCard } from '@/components/foodNoise/CounterMoveCard';
import { HintText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { findTrigger, type Trigger } from '@/lib/content/triggers';
import { rankTriggers, type TriggerRecord } from '@/lib/core/insights/foodNoiseSummary';
import type { FoodNoiseLog } from '@/lib/core/model/records';
import { useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

const TRIGGER_COUNT = 3;

function TriggerRow({ trigger, record }: { trigger: Trigger; record: TriggerRecord }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { logCount, helpedCount, answerCount } = record;
  const lines = [
    trigger.counterMove.title,
    answerCount > 0 && t('insights.cravings.helped', { helpedCount, count: answerCount }),
  ];
  return (
    <Column gap="md">
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          title={t('insights.cravings.triggerCount', { label: trigger.label, count: logCount })}
          subtitle={lines.filter(Boolean).join('\n')}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="secondaryText"
              size={18}
            />
          }
        />
      </Touchable>
      {isExpanded && (
        <CounterMoveCard caption={t('insights.cravings.counterMove')} move={trigger.counterMove} />
      )}
    </Column>
  );
}

export function TopTriggers({ logs }: { logs: readonly FoodNoiseLog[] }) {
  const customTriggers = useRecords('customTriggers');
  const rows = rankTriggers(logs)
    .flatMap((record) => {
      const trigger = findTrigger(record.triggerId, customTriggers);
      return trigger ? { trigger, record } : [];
    })
    .slice(0, TRIGGER_COUNT);
  return (
    <Section title={t('insights.cravings.triggersTitle')}>
      {rows.length === 0 && <HintText>{t('insights.cravings.noTriggers')}</HintText>}
      {rows.map((row) => (
        <TriggerRow key={row.trigger.id} {...row} />
      ))}
    </Section>
  );
}
