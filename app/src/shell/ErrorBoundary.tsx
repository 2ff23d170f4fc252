import { Component, type ReactNode } from 'react';
import { Button } from '../components/Button';
import { t } from '../locales/i18n';
import { signOut } from '../services/session/session';
import { reportError } from '../services/device/crashReports';
import { useSession } from '../stores/session';
import { WelcomeCard } from '../screens/accounts/WelcomeCard';

interface Props {
  /** Told of an earlier crash, so that they do not open the screen at fault again. */
  children: (hasCrashed: boolean) => ReactNode;
}

interface State {
  isBroken: boolean;
  hasCrashed: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { isBroken: false, hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { isBroken: true, hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.isBroken) return this.props.children(this.state.hasCrashed);
    const restart = (): void => this.setState({ isBroken: false });
    return (
      <WelcomeCard title={t('accounts.crash.title')} subtitle={t('accounts.crash.subtitle')}>
        <Button label={t('accounts.crash.restart')} onPress={restart} />
        {!!useSession.getState().token && (
          <Button kind="plain" label={t('accounts.signOut')} onPress={() => void signOut().then(restart)} />
        )}
      </WelcomeCard>
    );
  }
}
