import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, HintText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import type { SubscriptionProduct } from '@/lib/core/services/entitlement';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import type { ProductsState } from './usePurchase';

export function formatPrice({ period, displayPrice }: SubscriptionProduct): string {
  return t(`premium.plans.${period}.price`, { price: displayPrice });
}

type Props = {
  products: ProductsState;
  selectedId: string | undefined;
  disabled: boolean;
  onSelect(productId: string): void;
  onRetry(): void;
};

export function PlanPicker({ products, selectedId, disabled, onSelect, onRetry }: Props) {
  const palette = usePalette();
  if (products === 'loading') {
    return (
      <Row justify="center" style={styles.loading}>
        <ActivityIndicator color={palette.action} aria-hidden />
        <HintText>{t('premium.loadingPrices')}</HintText>
      </Row>
    );
  }
  if (products === 'failed') {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('premium.pricesFailed.title')}
        message={t('premium.pricesFailed.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  if (products.length === 0) {
    return (
      <Notice
        icon="information-circle-outline"
        title={t('premium.unavailable.title')}
        message={t('premium.unavailable.message')}
      />
    );
  }
  return (
    <Row role="radiogroup" aria-label={t('premium.plan')} align="stretch" wrap>
      {products.map((product) => {
        const isSelected = product.id === selectedId;
        const colors = isSelected
          ? { borderColor: palette.action, backgroundColor: palette.actionFill }
          : { borderColor: palette.divider };
        return (
          <Touchable
            key={product.id}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(product.id)}
            style={[styles.plan, colors]}
          >
            <Column>
              <Row justify="space-between">
                <AppText variant="label">{t(`premium.plans.${product.period}.name`)}</AppText>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'action' : 'outline'}
                />
              </Row>
              <AppText variant="rowTitle">{formatPrice(product)}</AppText>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: sizes.row },
  plan: {
    flexGrow: 1,
    borderRadius: radii.surface,
    borderWidth: 2 * sizes.border,
    padding: spacing.md,
  },
});
