import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {AddFriendForm, useAddFriendForm} from './AddFriendForm';

export function AddFriendCard(): ReactElement {
  const form = useAddFriendForm();
  return (
    <Card title="Add a friend">
      <AddFriendForm form={form} />
    </Card>
  );
}
