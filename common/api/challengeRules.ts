import {addDays} from '../day';
import type {Day, DayRange} from '../day';
import {roundAmount} from '../roundAmount';
import type {ChallengeParticipant} from './challenges';

export const MIN_PARTICIPANT_COUNT = 2;

const MAX_START_DAY_OFFSET = 365;

/** Returns the days on which a challenge created `today` may start. */
export function getStartDayBounds(today: Day): DayRange {
  return {
    startDay: addDays(today, 1),
    endDay: addDays(today, MAX_START_DAY_OFFSET),
  };
}

export function hasEnoughAcceptances(
  participants: Pick<ChallengeParticipant, 'status'>[],
): boolean {
  const acceptedParticipants = participants.filter(
    ({status}) => status === 'accepted',
  );
  return acceptedParticipants.length >= MIN_PARTICIPANT_COUNT;
}

export function sumAmounts(amounts: number[]): number {
  return roundAmount(amounts.reduce((total, amount) => total + amount, 0));
}
