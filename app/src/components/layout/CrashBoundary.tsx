import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../../api/queryClient';
import { reportCrash } from '../../native/crashReports';
import { Button } from '../common/Button';
import { Placeholder } from '../common/Placeholder';
import { Screen } from './Screen';

/** Turns a render error into a report and a way back. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={reportCrash}
      // Cached data may be what broke the screen, and would break it again.
      onReset={() => queryClient.clear()}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen scroll>
      <Placeholder icon="alert-circle-outline" text={t('crash.message')}>
        <Button label={t('crash.restart')} onPress={() => resetErrorBoundary()} />
      </Placeholder>
    </Screen>
  );
}
