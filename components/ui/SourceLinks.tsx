import { openURL } from 'expo-linking';

import { type Source, type SourceId, SOURCES } from '@/lib/content/sources';
import { sizes, spacing } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Touchable } from './Touchable';

function SourceLink({ citation, doi }: Source) {
  const color = doi ? 'action' : 'secondaryText';
  const content = (
    <Row>
      <Icon
        name={doi ? 'open-outline' : 'document-text-outline'}
        color={color}
        size={sizes.smallIcon}
      />
      <Column fill>
        <AppText variant="caption" color={color}>
          {citation}
        </AppText>
      </Column>
    </Row>
  );
  if (!doi) return <Column style={{ paddingVertical: spacing.sm }}>{content}</Column>;
  return (
    <Touchable role="link" onPress={() => openURL(`https://doi.org/${doi}`)}>
      {content}
    </Touchable>
  );
}

/** Citations, linked where the source has a DOI. */
export function SourceLinks({ sourceIds }: { sourceIds: readonly SourceId[] }) {
  return (
    <Column style={{ marginVertical: -spacing.xs }}>
      {sourceIds.map((id) => (
        <SourceLink key={id} {...SOURCES[id]} />
      ))}
    </Column>
  );
}
