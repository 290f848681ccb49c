import { useState } from 'react';

import { TextButton } from '@/components/ui/buttons';
import { Row } from '@/components/ui/layout';
import { t } from '@/lib/i18n';

import { LegalDocumentModal, type LegalDocumentName } from './LegalDocumentModal';

export function LegalLinks() {
  const [openDocument, setOpenDocument] = useState<LegalDocumentName | null>(null);
  return (
    <Row gap="gutter" justify="center" wrap>
      <TextButton label={t('onboarding.legal.terms')} onPress={() => setOpenDocument('terms')} />
      <TextButton
        label={t('onboarding.legal.privacy')}
        onPress={() => setOpenDocument('privacy')}
      />
      {openDocument && (
        <LegalDocumentModal name={openDocument} onClose={() => setOpenDocument(null)} />
      )}
    </Row>
  );
}
