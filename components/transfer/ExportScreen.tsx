import { HintText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { buildCollectionCsv, buildCompleteCsv } from '@/lib/core/csv/exportRecords';
import type { CollectionName } from '@/lib/core/model/records';
import { useToday } from '@/lib/core/services/today';
import { useCollections } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { useShare } from './useShare';

const LOGS = [
  { name: 'measurements', icon: 'analytics-outline' },
  { name: 'foodNoiseLogs', icon: 'pulse-outline' },
  { name: 'checkIns', icon: 'sunny-outline' },
  { name: 'activities', icon: 'walk-outline' },
] as const satisfies readonly { name: CollectionName; icon: IconName }[];

export function ExportScreen() {
  const collections = useCollections();
  const today = useToday();
  const { isSharing, share } = useShare();
  const shareCsv = (content: string, buildCsv: () => string) =>
    share((documents) =>
      documents.shareCsv(
        t('transfer.export.fileName', { content: content.toLowerCase(), date: today }),
        buildCsv(),
      ),
    );

  const footer = (
    <AppButton
      icon="share-outline"
      label={t('transfer.export.everything')}
      isBusy={isSharing}
      onPress={() => shareCsv(t('transfer.export.allData'), () => buildCompleteCsv(collections))}
    />
  );
  return (
    <StackPage
      title={t('transfer.export.title')}
      subtitle={t('transfer.export.subtitle')}
      footer={footer}
    >
      <Column>
        {LOGS.map(({ name, icon }) => {
          const title = t(`transfer.export.logs.${name}`);
          const count = collections[name].length;
          const shareLog = () => shareCsv(title, () => buildCollectionCsv(name, collections));
          return (
            <ListRow
              key={name}
              icon={icon}
              title={title}
              subtitle={t('transfer.export.entryCount', { count })}
              trailing={count > 0 && <Icon name="share-outline" />}
              onPress={count > 0 ? shareLog : undefined}
            />
          );
        })}
      </Column>
      <Column gap="sm">
        <HintText>{t('transfer.export.contents')}</HintText>
        <HintText>{t('transfer.export.privacy')}</HintText>
      </Column>
    </StackPage>
  );
}
