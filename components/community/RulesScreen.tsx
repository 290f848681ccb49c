import { openURL } from 'expo-linking';

import { LegalDocumentText } from '@/components/legal/LegalDocumentModal';
import { AppText } from '@/components/ui/AppText';
import { StackPage } from '@/components/ui/pages';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/lib/core/services/context';
import { t } from '@/lib/i18n';

export function RulesText() {
  const { communityServer, crashReporter } = useServices();
  const { contactEmail } = communityServer;
  // Opening fails on a phone without a mail app; the address stays selectable.
  const openMail = () =>
    openURL(`mailto:${contactEmail}`).catch((error: unknown) =>
      crashReporter.reportError('community.mail', error),
    );
  return (
    <>
      <LegalDocumentText name="communityRules" />
      <Section title={t('community.rules.contactTitle')}>
        <Touchable role="link" onPress={openMail}>
          <AppText selectable variant="rowTitle" color="action">
            {contactEmail}
          </AppText>
        </Touchable>
      </Section>
    </>
  );
}

export function RulesScreen() {
  return (
    <StackPage title={t('community.rules.title')}>
      <RulesText />
    </StackPage>
  );
}
