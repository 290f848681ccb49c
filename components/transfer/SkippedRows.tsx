import { AppText, HintText } from '@/components/ui/AppText';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { describeSkippedRow, type SkippedRow, type SkipReason } from '@/lib/core/csv/importResult';
import { t } from '@/lib/i18n';

const MAX_EXAMPLE_COUNT = 3;

function groupByReason(rows: readonly SkippedRow[]): [SkipReason, SkippedRow[]][] {
  const groups = new Map<SkipReason, SkippedRow[]>();
  for (const row of rows) {
    const group = groups.get(row.reason) ?? [];
    group.push(row);
    groups.set(row.reason, group);
  }
  return [...groups];
}

export function SkippedRows({ rows }: { rows: readonly SkippedRow[] }) {
  if (rows.length === 0) return null;
  return (
    <Section title={t('transfer.skipped.title')} gap="md">
      {groupByReason(rows).map(([reason, group]) => (
        <Column key={reason} gap="md">
          <Column accessible>
            <Row align="flex-start">
              <Column fill>
                <AppText variant="rowTitle">{t(`transfer.skipped.reason.${reason}`)}</AppText>
              </Column>
              <AppText variant="rowTitle">{t('transfer.count', { count: group.length })}</AppText>
            </Row>
            <AppText variant="subtitle">{t(`transfer.skipped.help.${reason}`)}</AppText>
            <HintText>
              {group.slice(0, MAX_EXAMPLE_COUNT).map(describeSkippedRow).join('\n')}
            </HintText>
            {group.length > MAX_EXAMPLE_COUNT && (
              <HintText>
                {t('transfer.skipped.more', { count: group.length - MAX_EXAMPLE_COUNT })}
              </HintText>
            )}
          </Column>
          <Divider />
        </Column>
      ))}
    </Section>
  );
}
