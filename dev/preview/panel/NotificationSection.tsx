import type {ReactElement} from 'react';
import type {PushPermission} from '../../../src/services/PushService';
import {formatDay, formatTime} from '../../../src/utils/formatDate';
import {PanelSection, type SectionProps} from './PanelSection';

const PERMISSIONS: PushPermission[] = ['undetermined', 'granted', 'denied'];

export function NotificationSection({services}: SectionProps): ReactElement {
  const {lifecycle, links, push} = services;
  const notifications = push.getPendingInOrder();
  const [nextNotification] = notifications;

  function changePermission(permission: PushPermission): void {
    push.permission = permission;
    // On a phone the user changes it in the Settings app, and then returns.
    lifecycle.emitForeground();
  }

  return (
    <PanelSection title={`Notifications (${notifications.length} pending)`}>
      <label>
        Permission
        <select
          value={push.permission}
          onChange={({target}) =>
            changePermission(target.value as PushPermission)
          }>
          {PERMISSIONS.map(permission => (
            <option key={permission}>{permission}</option>
          ))}
        </select>
      </label>
      {nextNotification && (
        <button onClick={() => links.emitUrl(nextNotification.url)}>
          Tap the next notification
        </button>
      )}
      <ul>
        {notifications.map(({id, day, time, title, body}) => (
          <li key={id} title={body}>
            {formatDay(day, 'medium')}, {formatTime(time)}: {title}
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
