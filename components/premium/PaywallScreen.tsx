import { router, Stack } from 'expo-router';
import { useState } from 'react';
import { Linking, useWindowDimensions } from 'react-native';

import { LegalDocumentModal, type LegalDocumentName } from '@/components/legal/LegalDocumentModal';
import { AppText, HintText } from '@/components/ui/AppText';
import { AppButton, IconButton, TextButton } from '@/components/ui/buttons';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/pages';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { t } from '@/lib/i18n';

import { useIsPremium, useSubscriptionStatusText } from './entitlementState';
import { FeatureList } from './FeatureList';
import { formatPrice, PlanPicker } from './PlanPicker';
import { PremiumArtwork } from './PremiumArtwork';
import { useProducts, usePurchase } from './usePurchase';

const MANAGE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
/** On a shorter screen the artwork would push the plans out of view. */
const MIN_ARTWORK_SCREEN_HEIGHT = 800;

function closePaywall(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function CloseButton() {
  return <IconButton label={t('common.close')} icon="close" color="text" onPress={closePaywall} />;
}

function ActiveSubscription() {
  const footer = (
    <>
      <AppButton label={t('common.done')} onPress={closePaywall} />
      <AppButton
        variant="tonal"
        label={t('premium.manage')}
        onPress={() => Linking.openURL(MANAGE_SUBSCRIPTIONS_URL)}
      />
    </>
  );
  return (
    <StackPage
      title={t('premium.activeTitle')}
      subtitle={useSubscriptionStatusText()}
      footer={footer}
    >
      <PremiumArtwork />
      <FeatureList />
      <HintText>{t('premium.afterEnding')}</HintText>
    </StackPage>
  );
}

function SubscriptionOffer() {
  const { products, reloadProducts } = useProducts();
  const { pendingTransaction, problem, purchaseProduct, restorePurchases } = usePurchase();
  const [chosenId, setChosenId] = useState<string>();
  const [openDocument, setOpenDocument] = useState<LegalDocumentName | null>(null);
  const plans = Array.isArray(products) ? products : [];
  const product = plans.find(({ id }) => id === chosenId) ?? plans[0];
  const isPending = pendingTransaction !== null;
  const hasArtwork = useWindowDimensions().height >= MIN_ARTWORK_SCREEN_HEIGHT && !problem;

  // With large text, fixed actions would leave no room for the plans and the renewal terms.
  const isLargeText = useIsLargeText();

  const actions = (
    <Column gap="md">
      {problem && (
        <Notice
          tone={problem === 'nothingToRestore' ? 'neutral' : 'error'}
          title={t(`premium.problems.${problem}.title`)}
          message={t(`premium.problems.${problem}.message`)}
        />
      )}
      {product && (
        <AppButton
          label={t('premium.subscribe', { price: formatPrice(product) })}
          isBusy={pendingTransaction === 'purchase'}
          disabled={isPending}
          onPress={() => purchaseProduct(product.id)}
        />
      )}
      <Row justify="center" gap="gutter" wrap>
        <TextButton
          label={t(pendingTransaction === 'restore' ? 'premium.restoring' : 'premium.restore')}
          disabled={isPending}
          onPress={restorePurchases}
        />
        <TextButton label={t('premium.terms')} onPress={() => setOpenDocument('terms')} />
        <TextButton label={t('premium.privacy')} onPress={() => setOpenDocument('privacy')} />
      </Row>
      {openDocument && (
        <LegalDocumentModal name={openDocument} onClose={() => setOpenDocument(null)} />
      )}
    </Column>
  );
  return (
    <StackPage
      title={t('premium.title')}
      subtitle={t('premium.alwaysFree')}
      footer={!isLargeText && actions}
    >
      <Column gap="lg">
        {hasArtwork && <PremiumArtwork />}
        <FeatureList />
        <PlanPicker
          products={products}
          selectedId={product?.id}
          disabled={isPending}
          onSelect={setChosenId}
          onRetry={reloadProducts}
        />
        {product && (
          <AppText variant="caption" color="secondaryText">
            {t('premium.renewalTerms', { price: formatPrice(product) })}
          </AppText>
        )}
        {isLargeText && actions}
      </Column>
    </StackPage>
  );
}

export function PaywallScreen() {
  return (
    <>
      <Stack.Screen
        options={{ headerBackVisible: false, headerLeft: () => null, headerRight: CloseButton }}
      />
      {useIsPremium() ? <ActiveSubscription /> : <SubscriptionOffer />}
    </>
  );
}
