import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {useAppNavigation, type RouteProps} from '../../hooks/routes';
import {SignInGate} from '../SignIn/SignInGate';
import {ChallengeEditor} from './ChallengeEditor';

export function ChallengeEditorContainer({
  route,
}: RouteProps<'ChallengeEditor'>): ReactElement {
  const {goBack} = useAppNavigation();
  return (
    <SignInGate title="New challenge" onBack={goBack}>
      <Screen title="New challenge" onBack={goBack}>
        <ChallengeEditor {...route.params} />
      </Screen>
    </SignInGate>
  );
}
