import type {Profile} from '../../../common/api/profile';
import {selectChallengeIds} from '../challenges/challengeQueries';
import type {TransactionContext} from '../context';

export async function updateTimeZone(
  {transaction, now}: TransactionContext,
  user: Profile,
  timeZone: string,
): Promise<void> {
  if (timeZone === user.timeZone) {
    return;
  }
  await transaction('users')
    .where('id', user.userId)
    .update({time_zone: timeZone});

  // The time zone moves each transition. A due challenge recomputes its next one.
  const scheduledChallengeIds = selectChallengeIds(transaction, user.userId)
    .whereNotNull('next_transition_at')
    .orderBy('id')
    .forNoKeyUpdate('challenges');
  await transaction('challenges')
    .whereIn('id', scheduledChallengeIds)
    .update({next_transition_at: now});
}
