import { minutesToMilliseconds } from 'date-fns';

import { useWrite } from '@/components/forms/useWrite';
import { AppButton } from '@/components/ui/buttons';
import { Column } from '@/components/ui/layout';
import { useNow } from '@/components/ui/useNow';
import { findTrigger, PHYSICAL_HUNGER_MOVE, type Trigger } from '@/lib/content/triggers';
import { useServices } from '@/lib/core/services/context';
import { useDeviceValue, useRecords, useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { activeCounterMoves } from './activeCounterMoves';
import { CounterMoveCard } from './CounterMoveCard';
import { CounterMoveTimer } from './CounterMoveTimer';
import { HelpQuestion } from './HelpQuestion';

const PHYSICAL_CARD_ID = 'physicalHunger';

/** The counter-moves of the latest food-noise log, until they are dismissed or expire. */
export function CounterMoveList() {
  const store = useRecordStore();
  const runWrite = useWrite();
  const { clock } = useServices();
  const logs = useRecords('foodNoiseLogs');
  const customTriggers = useRecords('customTriggers');
  const [active, setActive] = useDeviceValue(activeCounterMoves);
  const now = useNow(minutesToMilliseconds(1), active?.expiresAt ?? 0);

  const log = active && now < active.expiresAt && logs.findLast(({ id }) => id === active.logId);
  if (!log) return null;
  const isVisible = (cardId: string): boolean => !active.dismissedCardIds.includes(cardId);
  const triggers = log.triggerIds
    .filter(isVisible)
    .flatMap((id) => findTrigger(id, customTriggers) ?? []);
  const showsPhysicalCard = log.hungerType === 'physical' && isVisible(PHYSICAL_CARD_ID);
  if (triggers.length === 0 && !showsPhysicalCard) return null;

  const updateActive = (change: Partial<typeof active>) =>
    runWrite(() => setActive({ ...active, ...change }));
  const dismissCard = (cardId: string) =>
    updateActive({ dismissedCardIds: [...active.dismissedCardIds, cardId] });
  const saveAnswer = (triggerId: string, didHelp: boolean) => {
    const didHelpByTriggerId = { ...log.didHelpByTriggerId, [triggerId]: didHelp };
    return runWrite(() => store.patchRecord('foodNoiseLogs', log.id, { didHelpByTriggerId }));
  };

  const renderTimer = ({ id, counterMove: { timerMinutes } }: Trigger) => {
    if (!timerMinutes) return null;
    const durationMs = minutesToMilliseconds(timerMinutes);
    if (active.timer?.triggerId === id) {
      return (
        <CounterMoveTimer
          durationMs={durationMs}
          endsAt={active.timer.endsAt}
          onStop={() => updateActive({ timer: null })}
        />
      );
    }
    return (
      <AppButton
        label={t('foodNoise.counterMove.startTimer', { minutes: timerMinutes })}
        icon="timer-outline"
        variant="tonal"
        onPress={() => updateActive({ timer: { triggerId: id, endsAt: clock.now() + durationMs } })}
      />
    );
  };

  return (
    <Column gap="md">
      {showsPhysicalCard && (
        <CounterMoveCard
          caption={t('foodNoise.counterMove.forPhysical')}
          move={PHYSICAL_HUNGER_MOVE}
          onDismiss={() => dismissCard(PHYSICAL_CARD_ID)}
        />
      )}
      {triggers.map((trigger) => (
        <CounterMoveCard
          key={trigger.id}
          caption={t('foodNoise.counterMove.forTrigger', { trigger: trigger.label })}
          move={trigger.counterMove}
          onDismiss={() => dismissCard(trigger.id)}
        >
          {renderTimer(trigger)}
          <HelpQuestion
            didHelp={log.didHelpByTriggerId[trigger.id]}
            onAnswer={(didHelp) => saveAnswer(trigger.id, didHelp)}
          />
        </CounterMoveCard>
      ))}
    </Column>
  );
}
