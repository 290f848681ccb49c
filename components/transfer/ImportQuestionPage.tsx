import { AppText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { Column } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { type ImportQuestion, truncateCellText } from '@/lib/core/csv/importResult';
import type { ImportAnswers } from '@/lib/core/csv/parseMeasurements';
import { getUnitSymbol, WEIGHT_UNITS } from '@/lib/core/model/units';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';

type Choice = { title: string; subtitle?: string; answer: ImportAnswers };

const MAX_PROFILE_CHOICE_COUNT = 30;

function describeQuestion(question: ImportQuestion): { help: string; choices: Choice[] } {
  switch (question.missingOption) {
    case 'weightUnit': {
      const { sampleText, hasMass, hasLength } = question;
      const kind = hasMass ? (hasLength ? 'both' : 'mass') : 'length';
      return {
        help: t(`transfer.questions.weightUnit.help.${kind}`),
        choices: WEIGHT_UNITS.map((weightUnit) => ({
          title: t(`transfer.questions.weightUnit.${weightUnit}.${kind}`),
          subtitle: `${sampleText} ${getUnitSymbol(hasMass ? 'weight' : 'waist', weightUnit)}`,
          answer: { weightUnit },
        })),
      };
    }
    case 'dateOrder':
      return {
        help: t('transfer.questions.dateOrder.help', {
          text: truncateCellText(question.sampleText),
        }),
        choices: (['dayFirst', 'monthFirst'] as const).map((dateOrder) => ({
          title: formatFullDate(question[dateOrder]),
          subtitle: t(`transfer.questions.dateOrder.${dateOrder}`),
          answer: { dateOrder },
        })),
      };
    case 'profileName':
      return {
        help: t('transfer.questions.profileName.help', {
          column: truncateCellText(question.columnName),
        }),
        choices: question.profileNames.slice(0, MAX_PROFILE_CHOICE_COUNT).map((profileName) => ({
          title: truncateCellText(profileName),
          answer: { profileName },
        })),
      };
  }
}

type Props = {
  fileName: string;
  question: ImportQuestion;
  onAnswer(answer: ImportAnswers): void;
  onCancel(): void;
};

export function ImportQuestionPage({ fileName, question, onAnswer, onCancel }: Props) {
  const { help, choices } = describeQuestion(question);
  return (
    <StackPage
      title={t(`transfer.questions.${question.missingOption}.title`)}
      subtitle={fileName}
      footer={<AppButton variant="tonal" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Column gap="sm">
        <AppText>{help}</AppText>
        <Column>
          {choices.map(({ answer, ...texts }, index) => (
            <ListRow key={index} {...texts} onPress={() => onAnswer(answer)} />
          ))}
        </Column>
      </Column>
    </StackPage>
  );
}
