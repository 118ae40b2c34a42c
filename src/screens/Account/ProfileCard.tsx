import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {selectProfile} from '../../core/account/accountSelectors';
import {changeDisplayName} from '../../core/account/profileThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {SPACING} from '../../theme/metrics';
import {InviteCodePanel} from '../Friends/InviteCodePanel';
import {NameSheet} from './NameSheet';

export function ProfileCard(): ReactElement | null {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const [isEditingName, setIsEditingName] = useState(false);
  if (profile === null) {
    return null;
  }
  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={profile.displayName} size={76} />
        <View>
          <AppText role="heading" variant="title" align="center">
            {profile.displayName}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            Signed in with Apple
          </AppText>
        </View>
        <Button
          label="Change name"
          icon="pencil"
          variant="secondary"
          size="small"
          onPress={() => setIsEditingName(true)}
        />
      </View>
      <InviteCodePanel inviteCode={profile.inviteCode} />
      <NameSheet
        visible={isEditingName}
        displayName={profile.displayName}
        onSave={displayName => dispatch(changeDisplayName(displayName))}
        onClose={() => setIsEditingName(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs},
});
