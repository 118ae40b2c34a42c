import type {ReactElement} from 'react';
import {useAppNavigation, type RouteProps} from '../../hooks/routes';
import {SignInGate} from '../SignIn/SignInGate';
import {ChallengeDetail} from './ChallengeDetail';

export function ChallengeDetailContainer({
  route,
}: RouteProps<'ChallengeDetail'>): ReactElement {
  const {challengeId} = route.params;
  const {goBack} = useAppNavigation();
  return (
    <SignInGate title="Challenge" onBack={goBack}>
      {/* A deep link can change the id of a mounted screen. */}
      <ChallengeDetail
        key={challengeId}
        challengeId={challengeId}
        onBack={goBack}
      />
    </SignInGate>
  );
}
