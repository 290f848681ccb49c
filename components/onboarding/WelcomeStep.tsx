import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { KeelMark } from '@/components/artwork/KeelMark';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { HintText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/rows';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { t } from '@/lib/i18n';

import { OnboardingPage } from './OnboardingPage';

const STATEMENTS: { icon: IconName; text: string }[] = [
  { icon: 'lock-closed-outline', text: t('onboarding.welcome.privacy') },
  { icon: 'medkit-outline', text: t('common.disclaimer') },
  { icon: 'heart-outline', text: t('common.eatingDisorderCaution') },
];

const ARTWORK_HEIGHT = 170;
/** In a shorter window the artwork would push the cautions out of view. */
const MIN_WINDOW_HEIGHT_FOR_ARTWORK = 800;

type Props = { hasConsented: boolean; onContinue(): void };

export function WelcomeStep({ hasConsented, onContinue }: Props) {
  const [isAdult, setIsAdult] = useState(hasConsented);
  const [hasAgreed, setHasAgreed] = useState(hasConsented);
  const hasRoomForArtwork = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ARTWORK;
  const isLargeText = useIsLargeText();
  const consentControls = (
    <Column>
      <LegalLinks />
      <SwitchRow title={t('onboarding.welcome.age')} value={isAdult} onChange={setIsAdult} />
      <SwitchRow title={t('onboarding.welcome.agree')} value={hasAgreed} onChange={setHasAgreed} />
    </Column>
  );
  return (
    <OnboardingPage
      title={t('onboarding.welcome.title')}
      subtitle={t('onboarding.welcome.subtitle')}
      footer={
        <>
          {!isLargeText && consentControls}
          <AppButton
            label={t('common.continue')}
            disabled={!isAdult || !hasAgreed}
            onPress={onContinue}
          />
        </>
      }
    >
      <Column gap="lg">
        {hasRoomForArtwork && <KeelMark height={ARTWORK_HEIGHT} />}
        {STATEMENTS.map(({ icon, text }) => (
          <Row key={icon} gap="md" align="flex-start">
            <Icon name={icon} size={20} />
            <Column fill>
              <HintText color="text">{text}</HintText>
            </Column>
          </Row>
        ))}
        {isLargeText && consentControls}
      </Column>
    </OnboardingPage>
  );
}
