import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { AppButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/lib/i18n';

import { useIsPremium } from './entitlementState';

export type PremiumFeature = 'cravings' | 'photoCompare' | 'report' | 'workouts';

type Props = PropsWithChildren<{
  feature: PremiumFeature;
  /** Shown to free users above the offer, in place of the lock icon. */
  preview?: ReactNode;
}>;

export function PremiumGate({ feature, preview, children }: Props) {
  if (useIsPremium()) return children;
  return (
    <EmptyState
      artwork={preview}
      icon={preview ? undefined : 'lock-closed-outline'}
      title={t(`premium.features.${feature}.title`)}
      message={t(`premium.features.${feature}.description`)}
    >
      <AppButton label={t('premium.seePremium')} onPress={() => router.push('/paywall')} />
    </EmptyState>
  );
}
