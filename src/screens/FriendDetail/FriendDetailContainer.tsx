import type {ReactElement} from 'react';
import {useAppNavigation, type RouteProps} from '../../hooks/routes';
import {SignInGate} from '../SignIn/SignInGate';
import {FriendDetail} from './FriendDetail';

export function FriendDetailContainer({
  route,
}: RouteProps<'FriendDetail'>): ReactElement {
  const {goBack} = useAppNavigation();
  return (
    <SignInGate title="Friend" onBack={goBack}>
      <FriendDetail friendId={route.params.friendId} onBack={goBack} />
    </SignInGate>
  );
}
