import { router } from 'expo-router';
import { useMemo } from 'react';

import { CounterMoveCard } from '@/components/foodNoise/CounterMoveCard';
import { AppText, HintText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/buttons';
import { Icon, type IconName } from '@/components/ui/Icon';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import {
  buildWeeklyPlan,
  type FactorChange,
  PLAN_FACTORS,
  type PlanAction,
  type PlanFactor,
} from '@/lib/core/insights/plan';
import type { Phase } from '@/lib/core/model/records';
import { useToday } from '@/lib/core/services/today';
import { useCollections, useCurrentPhase } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { formatFigure } from './formatFigure';

const FACTOR_ICONS: Record<PlanFactor, IconName> = {
  foodNoise: 'pulse-outline',
  sleep: 'moon-outline',
  activity: 'walk-outline',
};

const DIRECTION_ICONS: Record<FactorChange['direction'], IconName> = {
  up: 'arrow-up',
  down: 'arrow-down',
  steady: 'reorder-two-outline',
};

function ChangeRow({ factor, change }: { factor: PlanFactor; change: FactorChange | null }) {
  const formatValue = (value: number) =>
    formatFigure(factor === 'activity' ? Math.round(value) : value);
  const detail =
    change &&
    t(`insights.plan.${factor}.detail`, {
      recent: formatValue(change.recent),
      previous: formatValue(change.previous),
    });
  return (
    <ListRow
      icon={FACTOR_ICONS[factor]}
      title={t(`insights.plan.${factor}.${change?.direction ?? 'unknown'}`)}
      subtitle={detail ?? t('insights.plan.tooFewLogs')}
      trailing={change && <Icon name={DIRECTION_ICONS[change.direction]} color="secondaryText" />}
    />
  );
}

function describeReason({ factor, triggerLabel }: PlanAction, isBelowRange: boolean): string {
  if (isBelowRange) return t('insights.plan.belowRangeReason');
  if (triggerLabel) return t('insights.plan.triggerReason', { label: triggerLabel });
  return factor ? t(`insights.plan.${factor}.reason`) : t('insights.plan.defaultReason');
}

function describePrescriberAdvice(phase: Phase, isBelowRange: boolean): string {
  if (isBelowRange) return t('insights.plan.prescriberBelowRange');
  return t(phase === 'starting' ? 'insights.plan.prescriberStarting' : 'insights.plan.prescriber');
}

export function WeeklyPlanScreen() {
  const collections = useCollections();
  const { phase } = useCurrentPhase();
  const today = useToday();
  const { changes, actions, isBelowRange } = useMemo(
    () => buildWeeklyPlan(collections, phase, today),
    [collections, phase, today],
  );
  return (
    <StackPage title={t('insights.plan.title')}>
      <Section title={t('insights.plan.changesTitle')}>
        {Object.values(changes).some(Boolean) ? (
          <>
            <HintText>{t('insights.plan.changesPeriod')}</HintText>
            {PLAN_FACTORS.map((factor) => (
              <ChangeRow key={factor} factor={factor} change={changes[factor]} />
            ))}
          </>
        ) : (
          <HintText>{t('insights.plan.noChanges')}</HintText>
        )}
      </Section>
      <Section
        title={t('insights.plan.actionsTitle')}
        trailing={<HintText>{t('insights.plan.actionsHint')}</HintText>}
        gap="md"
      >
        {actions.map((action) => (
          <CounterMoveCard
            key={action.move.title}
            caption={describeReason(action, isBelowRange)}
            move={action.move}
          />
        ))}
      </Section>
      <Section title={t('insights.plan.prescriberTitle')} gap="sm">
        <AppText>{describePrescriberAdvice(phase, isBelowRange)}</AppText>
        <HintText>{t('common.disclaimer')}</HintText>
        <TextButton
          label={t('insights.alert.seeMethod')}
          onPress={() => router.navigate('/method')}
        />
      </Section>
    </StackPage>
  );
}
