import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {object} from 'yup';
import {inviteCodeSchema} from '../../../common/api/friends';
import {FREE_FRIEND_LIMIT} from '../../../common/limits';
import {Button} from '../../components/Button';
import {TextField} from '../../components/TextField';
import {selectProfile} from '../../core/account/accountSelectors';
import {addFriend} from '../../core/friends/friendThunks';
import {selectIsPro} from '../../core/settings/settingsSlice';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {InviteCodePanel} from './InviteCodePanel';

type AddFriendFormState = ReturnType<typeof useFormik<{inviteCode: string}>>;

interface AddFriendFormProps {
  form: AddFriendFormState;
}

const formSchema = object({inviteCode: inviteCodeSchema});

const FREE_LIMIT_HINT = `Free for up to ${FREE_FRIEND_LIMIT} friends. Unlimited with Pro.`;

/** Separate from the view, because a sheet unmounts its children while the Paywall covers it. */
export function useAddFriendForm(onAdded?: () => void): AddFriendFormState {
  const dispatch = useAppDispatch();
  return useFormik({
    initialValues: {inviteCode: ''},
    validationSchema: formSchema,
    validateOnChange: false,
    onSubmit: async ({inviteCode}, {resetForm, setFieldError}) => {
      Keyboard.dismiss();
      const result = await dispatch(addFriend(inviteCode));
      if (result.status === 'refused') {
        setFieldError('inviteCode', result.error.message);
      } else if (result.status !== 'cancelled') {
        resetForm();
        onAdded?.();
      }
    },
  });
}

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
