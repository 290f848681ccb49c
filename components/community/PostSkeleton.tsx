import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Column, Divider, Row } from '@/components/ui/layout';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, spacing } from '@/lib/theme/tokens';

function SkeletonBar({ width, height = 14 }: { width: DimensionValue; height?: number }) {
  const backgroundColor = usePalette().inputFill;
  return <View style={{ width, height, backgroundColor, borderRadius: radii.pill }} />;
}

export function PostSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Column key={index} gap="md" style={styles.row}>
          <Row gap="md">
            <SkeletonBar width={40} height={40} />
            <Column fill gap="sm">
              <SkeletonBar width="40%" />
              <SkeletonBar width="25%" height={10} />
            </Column>
          </Row>
          <SkeletonBar width="100%" />
          <SkeletonBar width="70%" />
          <SkeletonBar width="55%" height={32} />
          <Divider />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.lg } });
