import { roundToNearestMinutes } from 'date-fns';

import { useToast } from '@/components/ui/toast';
import { CommunityRequestError } from '@/lib/core/community/errors';
import { useServices } from '@/lib/core/services/context';
import { t } from '@/lib/i18n';
import { formatTimeOfDay } from '@/lib/i18n/dates';

/** `failedAt` is the time of the response, in milliseconds since the Unix epoch. */
export function describeRequestError(error: unknown, failedAt: number): string {
  if (!(error instanceof CommunityRequestError)) return t('common.saveFailed');
  switch (error.code) {
    case 'post_rate_limited': {
      const retryAt = roundToNearestMinutes(failedAt + error.retryAfterSeconds * 1000, {
        roundingMethod: 'ceil',
      });
      const time = formatTimeOfDay(retryAt.getHours(), retryAt.getMinutes());
      return t('community.error.postLimit', { time });
    }
    case 'report_rate_limited':
      return t('community.error.reportLimit');
    case 'link_not_allowed':
      return t('community.error.link');
    case 'blocked_term':
      return t('community.error.blockedTerm');
    case 'invalid_request':
      return t('community.error.invalid');
    case 'identity_banned':
      return t('community.error.banned');
    case 'not_authenticated':
      return t('community.error.identityExpired');
    case 'post_not_found':
      return t('community.error.postGone');
    case 'author_deleted':
      return t('community.error.authorGone');
    default:
      return t('community.error.unreachable');
  }
}

export function useErrorToast(): (error: unknown) => void {
  const { clock } = useServices();
  const showToast = useToast();
  return (error) => showToast({ message: describeRequestError(error, clock.now()) });
}
