import { t } from '@/lib/i18n';

/** Indexed like the rows of the heat grid, from Monday. */
export const WEEKDAYS = t('insights.cravings.weekdays', { returnObjects: true });
export const SHORT_WEEKDAYS = t('insights.cravings.shortWeekdays', { returnObjects: true });
/** Indexed like the columns of the heat grid, from midnight. */
export const BLOCKS = t('insights.cravings.blocks', { returnObjects: true });
