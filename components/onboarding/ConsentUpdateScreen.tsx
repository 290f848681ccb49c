import { KeelMark } from '@/components/artwork/KeelMark';
import { useWrite } from '@/components/forms/useWrite';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { AppButton } from '@/components/ui/buttons';
import { CONSENT_VERSION } from '@/lib/core/model/consent';
import { PROFILE_ID } from '@/lib/core/model/records';
import { useServices } from '@/lib/core/services/context';
import { useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { OnboardingPage } from './OnboardingPage';

export function ConsentUpdateScreen() {
  const store = useRecordStore();
  const runWrite = useWrite();
  const { clock } = useServices();
  const saveConsent = () =>
    runWrite(() =>
      store.patchRecord('profiles', PROFILE_ID, {
        consentVersion: CONSENT_VERSION,
        consentedAt: clock.now(),
      }),
    );
  return (
    <OnboardingPage
      title={t('onboarding.consentUpdate.title')}
      subtitle={t('onboarding.consentUpdate.subtitle')}
      footer={<AppButton label={t('onboarding.consentUpdate.accept')} onPress={saveConsent} />}
    >
      <KeelMark height={150} />
      <LegalLinks />
    </OnboardingPage>
  );
}
