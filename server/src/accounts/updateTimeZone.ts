import type {Profile} from '../../../common/api/profile';
import {rescheduleChallenges} from '../challenges/advanceChallenge';
import type {TransactionContext} from '../context';

interface TimeZoneUpdate {
  timeZone: string;
  /** The device's time when it queued the write. Defaults to the server's. */
  recordedAt?: string;
}

// A write that was queued before the latest change carries the previous time zone.
// `least` keeps a device clock that is ahead from blocking later changes.
const UPDATE_TIME_ZONE_SQL = `
  update users set
    time_zone = :timeZone,
    time_zone_recorded_at = least(cast(:recordedAt as timestamptz), :now)
  where id = :userId
    and (time_zone_recorded_at is null or time_zone_recorded_at <= :recordedAt)`;

export async function updateTimeZone(
  context: TransactionContext,
  user: Profile,
  {timeZone, recordedAt}: TimeZoneUpdate,
): Promise<void> {
  if (timeZone === user.timeZone) {
    return;
  }
  const {transaction, now} = context;
  await transaction.raw(UPDATE_TIME_ZONE_SQL, {
    userId: user.userId,
    timeZone,
    recordedAt: recordedAt ?? now,
    now,
  });
  await rescheduleChallenges(context, user.userId);
}
