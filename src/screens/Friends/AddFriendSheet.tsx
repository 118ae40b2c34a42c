import type {ReactElement} from 'react';
import {BottomSheet} from '../../components/BottomSheet';
import {AddFriendForm} from './AddFriendForm';
import {useAddFriendForm} from './useAddFriendForm';

interface AddFriendSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function AddFriendSheet({
  visible,
  onClose,
}: AddFriendSheetProps): ReactElement {
  const form = useAddFriendForm(onClose);
  return (
    <BottomSheet visible={visible} title="Add a friend" onClose={onClose}>
      <AddFriendForm form={form} />
    </BottomSheet>
  );
}
