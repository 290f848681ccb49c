import { AppText, HintText } from '@/components/ui/AppText';
import { Column, Divider } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { Section } from '@/components/ui/Section';
import { SourceLinks } from '@/components/ui/SourceLinks';
import { listTips } from '@/lib/content/tips';
import { TIP_TOPICS } from '@/lib/content/tips/tip';
import { useCurrentPhase, useProfile } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

export function TipsScreen() {
  const { phase } = useCurrentPhase();
  const tips = listTips(phase, useProfile());
  const topics = TIP_TOPICS.filter((topic) => tips.some((tip) => tip.topic === topic));
  return (
    <StackPage
      title={t('insights.tips.title')}
      subtitle={t('insights.tips.subtitle', { phase: t(`common.phase.${phase}`) })}
    >
      <HintText>{t('common.disclaimer')}</HintText>
      {topics.map((topic) => (
        <Section key={topic} title={t(`insights.tips.topic.${topic}`)} gap="md">
          {tips
            .filter((tip) => tip.topic === topic)
            .map(({ id, text, sourceIds }) => (
              <Column key={id} gap="xs">
                <AppText>{text}</AppText>
                <SourceLinks sourceIds={sourceIds} />
                <Divider />
              </Column>
            ))}
        </Section>
      ))}
      <Column gap="md">
        <HintText>{t('insights.tips.limits')}</HintText>
        <HintText>{t('common.eatingDisorderCaution')}</HintText>
      </Column>
    </StackPage>
  );
}
