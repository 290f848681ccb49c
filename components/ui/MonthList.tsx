import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';

import type { LocalDate } from '@/lib/core/model/localDate';
import { useToday } from '@/lib/core/services/today';
import { formatMonth } from '@/lib/i18n/dates';
import { spacing } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { listContentStyle } from './pages';

type Props<Item> = {
  /** In ascending date order. */
  records: readonly Item[];
  renderRecord(record: Item): ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
};

/** A virtualised list of dated records, newest first, under month headings. */
export function MonthList<Item extends { id: string; date: LocalDate }>(props: Props<Item>) {
  const { records, renderRecord, header, emptyState } = props;
  const today = useToday();
  const newestFirst = useMemo(() => [...records].reverse(), [records]);
  return (
    <FlashList
      data={newestFirst}
      keyExtractor={(record) => record.id}
      contentContainerStyle={listContentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <>
          {item.date.slice(0, 7) !== newestFirst[index - 1]?.date.slice(0, 7) && (
            <AppText role="heading" variant="heading" style={{ paddingTop: spacing.gutter }}>
              {formatMonth(item.date, today)}
            </AppText>
          )}
          {renderRecord(item)}
        </>
      )}
    />
  );
}
