import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/layout';
import { t } from '@/lib/i18n';

type Props = { didHelp: boolean | undefined; onAnswer(didHelp: boolean): void };

export function HelpQuestion({ didHelp, onAnswer }: Props) {
  const question = t('foodNoise.counterMove.didItHelp');
  return (
    <Row justify="space-between" wrap>
      <AppText variant="rowTitle">{question}</AppText>
      <Row role="radiogroup" aria-label={question}>
        <ChoiceChip
          role="radio"
          label={t('foodNoise.counterMove.yes')}
          isSelected={didHelp === true}
          onPress={() => onAnswer(true)}
        />
        <ChoiceChip
          role="radio"
          label={t('foodNoise.counterMove.no')}
          isSelected={didHelp === false}
          onPress={() => onAnswer(false)}
        />
      </Row>
    </Row>
  );
}
