import { useState } from 'react';

import { OnboardingPage } from './OnboardingPage';

import { KeelMark } from '@/components/artwork/KeelMark';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { HintText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { AppButton } from '@/components/ui/buttons';
import { Column, Row } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/rows';
import { t } from '@/lib/i18n';

const STATEMENTS: { icon: IconName; text: string }[] = [
  { icon: 'lock-closed-outline', text: t('onboarding.welcome.privacy') },
  { icon: 'medkit-outline', text: t('common.disclaimer') },
  { icon: 'heart-outline', text: t('common.eatingDisorderCaution') },
];

type Props = { hasConsented: boolean; onContinue(): void };

export function WelcomeStep({ hasConsented, onContinue }: Props) {
  const [isAdult, setIsAdult] = useState(hasConsented);
  const [hasAgreed, setHasAgreed] = useState(hasConsented);
  return (
    <OnboardingPage
      title={t('onboarding.welcome.title')}
      subtitle={t('onboarding.welcome.subtitle')}
      footer={
        <>
          <Column>
            <SwitchRow title={t('onboarding.welcome.age')} value={isAdult} onChange={setIsAdult} />
            <SwitchRow
              title={t('onboarding.welcome.agree')}
              value={hasAgreed}
              onChange={setHasAgreed}
            />
          </Column>
          <AppButton
            label={t('common.continue')}
            disabled={!isAdult || !hasAgreed}
            onPress={onContinue}
          />
        </>
      }
    >
      <Column gap="lg">
        <KeelMark height={170} />
        {STATEMENTS.map(({ icon, text }) => (
          <Row key={icon} gap="md" align="flex-start">
            <Icon name={icon} size={20} />
            <Column fill>
              <HintText color="text">{text}</HintText>
            </Column>
          </Row>
        ))}
        <LegalLinks />
      </Column>
    </OnboardingPage>
  );
}
