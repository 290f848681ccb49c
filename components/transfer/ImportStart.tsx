import { useMemo } from 'react';

import { AppText, HintText } from '@/components/ui/AppText';
import { AppButton, TextButton } from '@/components/ui/buttons';
import { Column, Divider, Row, Surface } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { listImportBatches } from '@/lib/core/csv/importBatches';
import { shiftDate, toLocalDate } from '@/lib/core/model/localDate';
import { formatDisplayValue } from '@/lib/core/model/units';
import { useToday } from '@/lib/core/services/today';
import { useCurrentGoal, useProfile, useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatRelativeDate } from '@/lib/i18n/dates';

import { useUndoImport } from './useUndoImport';

const STEPS = [
  { name: 'export', icon: 'share-outline' },
  { name: 'save', icon: 'folder-open-outline' },
  { name: 'review', icon: 'analytics-outline' },
] as const;

function SpreadsheetExample() {
  const today = useToday();
  const { unit } = useProfile();
  const { weightKg } = useCurrentGoal();
  const rows = [
    [t('common.date'), `${t('common.metric.weight')} (${unit})`],
    [shiftDate(today, -14), formatDisplayValue('weight', weightKg + 0.4, unit)],
    [shiftDate(today, -7), formatDisplayValue('weight', weightKg + 0.1, unit)],
  ];
  return (
    <Surface>
      {rows.map((cells, rowIndex) => (
        <Column key={rowIndex} gap="sm">
          {rowIndex > 0 && <Divider />}
          <Row accessible>
            {cells.map((cell) => (
              <Column key={cell} fill>
                <AppText variant={rowIndex === 0 ? 'label' : 'subtitle'}>{cell}</AppText>
              </Column>
            ))}
          </Row>
        </Column>
      ))}
    </Surface>
  );
}

function PastImports() {
  const measurements = useRecords('measurements');
  const batches = useMemo(() => listImportBatches(measurements), [measurements]);
  const today = useToday();
  const undoImport = useUndoImport();
  if (batches.length === 0) return null;
  return (
    <Section title={t('transfer.start.pastImports')}>
      {batches.map((batch) => (
        <ListRow
          key={batch.importedAt}
          title={t('transfer.measurementCount', { count: batch.ids.length })}
          subtitle={formatRelativeDate(toLocalDate(batch.importedAt), today)}
          trailing={
            <TextButton label={t('common.undo')} align="center" onPress={() => undoImport(batch)} />
          }
        />
      ))}
    </Section>
  );
}

export function ImportStart({ onChooseFile }: { onChooseFile(): void }) {
  const footer = (
    <AppButton icon="document-outline" label={t('transfer.start.choose')} onPress={onChooseFile} />
  );
  return (
    <StackPage
      title={t('transfer.importTitle')}
      subtitle={t('transfer.start.subtitle')}
      footer={footer}
    >
      <PastImports />
      <Column gap="md">
        <Column>
          {STEPS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`transfer.start.steps.${name}.title`)}
              subtitle={t(`transfer.start.steps.${name}.help`)}
            />
          ))}
        </Column>
        <HintText>{t('transfer.start.apps')}</HintText>
      </Column>
      <Section title={t('transfer.start.sheetTitle')} gap="sm">
        <HintText>{t('transfer.start.sheetHelp')}</HintText>
        <SpreadsheetExample />
        <HintText>{t('transfer.start.sheetColumns')}</HintText>
      </Section>
    </StackPage>
  );
}
