import { FlashList } from '@shopify/flash-list';
import { useNavigation } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import type { LocalDate } from '@/lib/core/model/localDate';
import { useToday } from '@/lib/core/services/today';
import { formatMonth } from '@/lib/i18n/dates';
import { spacing } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { listContentStyle } from './pages';

/** A hidden FlashList measures its rows as empty and renders all of them, so it gets pages. */
const PAGE_ROW_COUNT = 60;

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
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const newestFirst = useMemo(() => records.slice(-rowCount).reverse(), [records, rowCount]);
  const addPage = (): void => {
    const hasMoreRows = rowCount < records.length;
    if (hasMoreRows && navigation.isFocused()) setRowCount(rowCount + PAGE_ROW_COUNT);
  };
  return (
    <FlashList
      data={newestFirst}
      onEndReached={addPage}
      onEndReachedThreshold={2}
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
