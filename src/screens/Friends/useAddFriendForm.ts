import {useFormik} from 'formik';
import {Keyboard} from 'react-native';
import {object} from 'yup';
import {inviteCodeSchema} from '../../../common/api/friends';
import {addFriend} from '../../core/friends/friendThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';

export type AddFriendFormState = ReturnType<
  typeof useFormik<{inviteCode: string}>
>;

const formSchema = object({inviteCode: inviteCodeSchema});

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
