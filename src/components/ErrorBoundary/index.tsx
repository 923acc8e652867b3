import {
  Component,
  useEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {ErrorState} from 'components/ErrorState';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';
import {useServices} from 'services/context';

function CrashScreen({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const {splash} = useServices();
  // The splash screen is still showing if the first render threw.
  useEffect(() => {
    splash.hide();
  }, [splash]);
  return (
    <Screen>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that threw during rendering with a screen that can remount them. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
