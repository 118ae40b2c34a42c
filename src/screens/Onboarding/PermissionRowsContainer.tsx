import {useState} from 'react';
import type {ReactElement} from 'react';
import {HEALTH_METRICS} from '../../../common/ringSource';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {requestHealthAccess} from '../../core/health/healthThunks';
import {selectNotificationPermission} from '../../core/notifications/notificationsSlice';
import {requestNotificationPermission} from '../../core/notifications/notificationThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {BRAND_COLORS} from '../../theme/colors';

const PERMISSION_LABELS = {
  granted: 'On',
  denied: 'Off',
  undetermined: undefined,
};

export function PermissionRowsContainer(): ReactElement {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  // iOS does not reveal the answer to the Health prompt.
  const [isHealthRequested, setIsHealthRequested] = useState(false);

  async function connectHealth(): Promise<void> {
    setIsHealthRequested(await dispatch(requestHealthAccess(HEALTH_METRICS)));
  }

  return (
    <RowGroup>
      <ListRow
        icon="heart"
        iconColorHex={BRAND_COLORS.rose}
        title="Apple Health"
        subtitle="Fills rings for you"
        value={isHealthRequested ? 'Done' : undefined}
        trailing={
          !isHealthRequested && (
            <Button
              label="Set up"
              accessibilityLabel="Set up Apple Health"
              variant="secondary"
              size="small"
              onPress={connectHealth}
            />
          )
        }
      />
      <ListRow
        icon="notifications"
        iconColorHex={BRAND_COLORS.magenta}
        title="Notifications"
        subtitle="Reminders you choose"
        value={PERMISSION_LABELS[permission]}
        trailing={
          permission === 'undetermined' && (
            <Button
              label="Set up"
              accessibilityLabel="Set up notifications"
              variant="secondary"
              size="small"
              onPress={() => dispatch(requestNotificationPermission())}
            />
          )
        }
      />
    </RowGroup>
  );
}
