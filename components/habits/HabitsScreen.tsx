import { ActivitySection } from '@/components/activity/ActivitySection';
import { InsightsSection } from '@/components/insights/InsightsSection';
import { TabPage } from '@/components/ui/pages';
import { t } from '@/lib/i18n';

export function HabitsScreen() {
  return (
    <TabPage title={t('common.tabs.habits')}>
      <ActivitySection />
      <InsightsSection />
    </TabPage>
  );
}
