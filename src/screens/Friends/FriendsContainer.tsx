import type {ReactElement} from 'react';
import {useAppNavigation} from '../../hooks/routes';
import type {FriendsSection, RouteProps} from '../../hooks/routes';
import {SignInGate} from '../SignIn/SignInGate';
import {FriendsSections} from './FriendsSections';

// A deep link can carry any text as its section.
function parseSection(section: string | undefined): FriendsSection {
  return section === 'challenges' || section === 'activity'
    ? section
    : 'friends';
}

export function FriendsContainer({route}: RouteProps<'Friends'>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <SignInGate title="Friends">
      <FriendsSections
        section={parseSection(route.params?.section)}
        onSectionChange={section => navigation.setParams({section})}
      />
    </SignInGate>
  );
}
