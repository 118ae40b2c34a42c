import {addDays, getWeekStart, listDays, type Day} from '../../common/day';
import {buildRingUrl, HISTORY_URL} from '../../common/deepLinks';
import {buildReminderId, type LocalNotification} from './localNotification';
import type {LocalTime} from './localTime';
import {getDayStatus, type RingSchedule} from './ringSchedule';

type WallClockTime = Pick<LocalTime, 'day' | 'time'>;

interface NotificationInputs {
  schedules: RingSchedule[];
  now: WallClockTime;
  weeklySummary: boolean;
}

// iOS keeps at most 64 pending notification requests.
const MAX_REMINDER_COUNT = 60;

export const WEEKLY_SUMMARY_TIME = '19:00';

function isUpcoming({day, time}: WallClockTime, now: WallClockTime): boolean {
  return day === now.day ? time > now.time : day > now.day;
}

function buildReminder(
  schedule: RingSchedule,
  day: Day,
): LocalNotification | null {
  const {id, name, source, reminderTime} = schedule.ring;
  const {active, completed} = getDayStatus(schedule, day);
  if (reminderTime === null || !active || completed) {
    return null;
  }
  // The text omits the value, which would be stale by the time of delivery.
  return {
    id: buildReminderId(id, day),
    day,
    time: reminderTime,
    title: name,
    body: 'There’s still time to close this ring today.',
    url: buildRingUrl(id),
    logRingId: source === 'manual' ? id : null,
  };
}

function planReminders(
  schedules: RingSchedule[],
  now: WallClockTime,
): LocalNotification[] {
  // Each of these yields a reminder every week after its last rest day, so the loop ends.
  const reminderSchedules = schedules.filter(
    ({ring}) => ring.reminderTime !== null && ring.activeDays.length > 0,
  );
  if (reminderSchedules.length === 0) {
    return [];
  }
  const reminders: LocalNotification[] = [];
  for (
    let day = now.day;
    reminders.length < MAX_REMINDER_COUNT;
    day = addDays(day, 1)
  ) {
    const dayReminders = reminderSchedules
      .flatMap(schedule => buildReminder(schedule, day) ?? [])
      .filter(reminder => isUpcoming(reminder, now))
      .sort((first, second) => first.time.localeCompare(second.time));
    reminders.push(...dayReminders);
  }
  return reminders.slice(0, MAX_REMINDER_COUNT);
}

/** Returns, for example, `Pushups 3/7`, or `null` if none of `weekDays` is active. */
function describeWeek(schedule: RingSchedule, weekDays: Day[]): string | null {
  const activeDays = weekDays
    .map(day => getDayStatus(schedule, day))
    .filter(status => status.active);
  const completedCount = activeDays.filter(status => status.completed).length;
  return activeDays.length === 0
    ? null
    : `${schedule.ring.name} ${completedCount}/${activeDays.length}`;
}

function planWeeklySummary(
  schedules: RingSchedule[],
  now: WallClockTime,
): LocalNotification | null {
  const currentSunday = addDays(getWeekStart(now.day), 6);
  const sunday = isUpcoming(
    {day: currentSunday, time: WEEKLY_SUMMARY_TIME},
    now,
  )
    ? currentSunday
    : addDays(currentSunday, 7);
  const weekDays = listDays(getWeekStart(sunday), sunday);
  const descriptions = schedules.flatMap(
    schedule => describeWeek(schedule, weekDays) ?? [],
  );
  if (descriptions.length === 0) {
    return null;
  }
  return {
    id: `weeklySummary:${sunday}`,
    day: sunday,
    time: WEEKLY_SUMMARY_TIME,
    title: 'Rings you closed this week',
    body: descriptions.join(' · '),
    url: HISTORY_URL,
    logRingId: null,
  };
}

/** Returns the notifications that should be pending: the earliest reminders in order, then the weekly summary. */
export function planNotifications({
  schedules,
  now,
  weeklySummary,
}: NotificationInputs): LocalNotification[] {
  const reminders = planReminders(schedules, now);
  const summary = weeklySummary ? planWeeklySummary(schedules, now) : null;
  return summary === null ? reminders : [...reminders, summary];
}
