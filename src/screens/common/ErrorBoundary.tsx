import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScrollContent } from '../../components';
import { useAppDispatch } from '../../store';
import { queryCacheCleared } from '../../store/queryCacheSlice';

type CrashScreenProps = { onRestart: () => void };

function CrashScreen({ onRestart }: CrashScreenProps) {
  const { t } = useTranslation('shell');
  const dispatch = useAppDispatch();

  function restart(): void {
    // A response stored by an older version of the app would cause the same error again.
    dispatch(queryCacheCleared());
    onRestart();
  }

  return (
    <Screen>
      <ScrollContent>
        <EmptyState icon={CircleAlert} title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('crash.action')} onPress={restart} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

type ErrorBoundaryState = { hasError: boolean };

/** Remounts its children after a render error. The session and the drafts are kept. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
