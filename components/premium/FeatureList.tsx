import { AppText, HintText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { t } from '@/lib/i18n';

import type { PremiumFeature } from './PremiumGate';

const FEATURES: readonly { feature: PremiumFeature; icon: IconName }[] = [
  { feature: 'cravings', icon: 'grid-outline' },
  { feature: 'report', icon: 'document-text-outline' },
  { feature: 'photoCompare', icon: 'images-outline' },
  { feature: 'workouts', icon: 'body-outline' },
];

export function FeatureList() {
  return (
    <Column gap="md">
      {FEATURES.map(({ feature, icon }) => (
        <Row key={feature} gap="md" accessible>
          <Icon name={icon} />
          <Column fill>
            <AppText variant="rowTitle">{t(`premium.features.${feature}.title`)}</AppText>
            <HintText>{t(`premium.features.${feature}.benefit`)}</HintText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
