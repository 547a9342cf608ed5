import type { ContentState } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../components/common/Pill';

/** Tells an author that others cannot see their post or comment. */
export function StatePill({ state }: { state: ContentState }): ReactElement | null {
  const { t } = useTranslation();
  if (state === 'visible') return null;
  return state === 'removed' ? (
    <Pill tone="danger" label={t('common.removed')} />
  ) : (
    <Pill tone="accent" label={t('common.underReview')} />
  );
}
