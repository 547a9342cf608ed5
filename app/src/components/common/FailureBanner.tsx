import type { ReactElement } from 'react';
import { errorText } from '../../utils/errorText';
import { Banner } from './Banner';

/** Says why an action failed, and is absent while nothing has. */
export function FailureBanner({ error }: { error: unknown }): ReactElement | null {
  return error ? (
    <Banner tone="danger" icon="alert-circle-outline" text={errorText(error)} />
  ) : null;
}
