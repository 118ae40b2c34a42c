import type {Profile} from '../../../common/api/profile';
import {selectChallengeIds} from '../challenges/challengeQueries';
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
  {transaction, now}: TransactionContext,
  user: Profile,
  {timeZone, recordedAt}: TimeZoneUpdate,
): Promise<void> {
  if (timeZone === user.timeZone) {
    return;
  }
  await transaction.raw(UPDATE_TIME_ZONE_SQL, {
    userId: user.userId,
    timeZone,
    recordedAt: recordedAt ?? now,
    now,
  });

  // The time zone moves each transition. A due challenge recomputes its next one.
  const scheduledChallengeIds = selectChallengeIds(transaction, user.userId)
    .whereNotNull('next_transition_at')
    .orderBy('id')
    .forNoKeyUpdate('challenges');
  await transaction('challenges')
    .whereIn('id', scheduledChallengeIds)
    .update({next_transition_at: now});
}
