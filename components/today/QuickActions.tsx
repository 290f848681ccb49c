import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/buttons';
import { Row } from '@/components/ui/layout';
import { useProfile } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme/tokens';

export function QuickActions() {
  const { isWeightTrackingPaused } = useProfile();
  return (
    <Row wrap>
      <AppButton
        label={t('today.actions.foodNoise')}
        icon="pulse"
        onPress={() => router.navigate('/food-noise')}
        style={styles.action}
      />
      <AppButton
        label={t('today.actions.checkIn')}
        variant="tonal"
        onPress={() => router.navigate('/check-in')}
        style={styles.action}
      />
      {!isWeightTrackingPaused && (
        <AppButton
          label={t('today.actions.weighIn')}
          variant="tonal"
          onPress={() => router.navigate('/weigh-in')}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: spacing.sm } });
