import type {LocalNotification} from './localNotification';
import type {LocalTime} from './localTime';

interface NotificationDiff {
  obsoleteIds: string[];
  /** Planned notifications that are not pending, or are pending with other content. */
  missing: LocalNotification[];
}

function areNotificationsEqual(
  first: LocalNotification,
  second: LocalNotification,
): boolean {
  return (
    first.id === second.id &&
    first.day === second.day &&
    first.time === second.time &&
    first.title === second.title &&
    first.body === second.body &&
    first.url === second.url &&
    first.logRingId === second.logRingId
  );
}

/** Returns the changes that turn `pending` into `planned`. */
export function diffNotifications(
  pending: LocalNotification[],
  planned: LocalNotification[],
  now: Pick<LocalTime, 'day' | 'time'>,
): NotificationDiff {
  const plannedIds = new Set(planned.map(({id}) => id));
  return {
    obsoleteIds: pending
      // A notification due this minute has left the plan, but iOS may be about to deliver it.
      .filter(({day, time}) => day !== now.day || time !== now.time)
      .map(({id}) => id)
      .filter(id => !plannedIds.has(id)),
    missing: planned.filter(
      notification =>
        !pending.some(other => areNotificationsEqual(notification, other)),
    ),
  };
}
