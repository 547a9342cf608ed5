import type { ContentState } from '@kochi/domain';
import type { ReactElement } from 'react';
import { Pill } from '../components/common/Pill';
import { t } from '../i18n';

/** Null for what everyone can see. */
export function stateLabel(state: ContentState): string | null {
  if (state === 'visible') return null;
  return t(state === 'removed' ? 'common.removed' : 'common.underReview');
}

interface Props {
  state: ContentState;
  compact?: boolean;
}

/** Tells an author that others cannot see their post or comment. */
export function StatePill({ state, compact }: Props): ReactElement | null {
  const label = stateLabel(state);
  if (label === null) return null;
  return <Pill tone={state === 'removed' ? 'danger' : 'accent'} label={label} compact={compact} />;
}
