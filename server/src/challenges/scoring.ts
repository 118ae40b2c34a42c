import {sumAmounts} from '../../../common/api/challengeRules';
import {getSeason} from '../../../common/api/seasons';
import {countDaysBetween} from '../../../common/day';
import {listAcceptedUserIds} from './challengeState';
import type {ChallengeState} from './challengeState';

/** Returns one amount per day of `season`; 0 for a day without a score. */
export function listDailyAmounts(
  challenge: ChallengeState,
  season: number,
  userId: string,
): number[] {
  const {startDay, endDay} = getSeason(challenge, season);
  const amounts = new Array<number>(challenge.days).fill(0);
  for (const score of challenge.scores) {
    if (
      score.userId === userId &&
      score.day >= startDay &&
      score.day <= endDay
    ) {
      amounts[countDaysBetween(startDay, score.day)] = score.amount;
    }
  }
  return amounts;
}

/** Returns every participant with the highest total of `season`. */
export function computeWinnerIds(
  challenge: ChallengeState,
  season: number,
): string[] {
  const userIds = listAcceptedUserIds(challenge);
  const totals = userIds.map(userId =>
    sumAmounts(listDailyAmounts(challenge, season, userId)),
  );
  const highestTotal = Math.max(...totals);
  return userIds.filter((_userId, index) => totals[index] === highestTotal);
}
