import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {AddFriendForm} from './AddFriendForm';
import {useAddFriendForm} from './useAddFriendForm';

export function AddFriendCard(): ReactElement {
  const form = useAddFriendForm();
  return (
    <Card title="Add a friend">
      <AddFriendForm form={form} />
    </Card>
  );
}
