import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { Column, Row } from '@/components/ui/layout';
import { PageFrame } from '@/components/ui/pages';
import legalDocuments from '@/lib/content/legalDocuments.json';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme/tokens';

export type LegalDocumentName = keyof typeof legalDocuments;

function TextBlock({ text }: { text: string }) {
  if (!text.startsWith('- ')) return <AppText>{text}</AppText>;
  return (
    <Row align="flex-start">
      <AppText aria-hidden>•</AppText>
      <Column fill>
        <AppText>{text.slice(2)}</AppText>
      </Column>
    </Row>
  );
}

/** The sections of a document from legal/, which is bundled and so readable offline. */
export function LegalDocumentText({ name }: { name: LegalDocumentName }) {
  return legalDocuments[name].sections.map(({ heading, blocks }) => (
    <Column key={heading} gap="sm">
      {heading ? (
        <AppText role="heading" variant="heading">
          {heading}
        </AppText>
      ) : null}
      {blocks.map((text) => (
        <TextBlock key={text} text={text} />
      ))}
    </Column>
  ));
}

export function LegalDocumentModal({
  name,
  onClose,
}: {
  name: LegalDocumentName;
  onClose(): void;
}) {
  const { title } = legalDocuments[name];
  return (
    <Modal
      aria-label={title}
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      <PageFrame
        title={title}
        topInset={spacing.gutter}
        bottomInset={useSafeAreaInsets().bottom}
        footer={<AppButton label={t('common.done')} variant="tonal" onPress={onClose} />}
      >
        <LegalDocumentText name={name} />
      </PageFrame>
    </Modal>
  );
}
