import type {ReactElement} from 'react';
import {FREE_FRIEND_LIMIT} from '../../../common/limits';
import {Button} from '../../components/Button';
import {TextField} from '../../components/TextField';
import {selectProfile} from '../../core/account/accountSelectors';
import {selectIsPro} from '../../core/settings/settingsSlice';
import {useAppSelector} from '../../hooks/useAppSelector';
import {InviteCodePanel} from './InviteCodePanel';
import type {AddFriendFormState} from './useAddFriendForm';

interface AddFriendFormProps {
  form: AddFriendFormState;
}

const FREE_LIMIT_HINT = `Free for up to ${FREE_FRIEND_LIMIT} friends. Unlimited with Pro.`;

export function AddFriendForm({form}: AddFriendFormProps): ReactElement {
  const inviteCode = useAppSelector(state => selectProfile(state)?.inviteCode);
  const isPro = useAppSelector(selectIsPro);
  return (
    <>
      {inviteCode !== undefined && <InviteCodePanel inviteCode={inviteCode} />}
      <TextField
        label="Add by code"
        placeholder="Your friend’s code"
        hint={isPro ? undefined : FREE_LIMIT_HINT}
        error={form.errors.inviteCode}
        value={form.values.inviteCode}
        onChangeText={text => {
          form.setFieldValue('inviteCode', text);
          form.setErrors({});
        }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
        accessory={
          <Button
            label="Add"
            loading={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      />
    </>
  );
}
