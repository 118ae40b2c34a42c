import type {ReactElement} from 'react';
import type {Challenge} from '../../../common/api/challenges';
import {getDayInTimeZone} from '../../../common/day';
import {AppText} from '../../components/AppText';
import {selectLocalTime} from '../../core/clock/clockSlice';
import {isInvitation} from '../../domain/challenges/schedule';
import type {LocalTime} from '../../domain/localTime';
import {useAppSelector} from '../../hooks/useAppSelector';
import {formatDay, formatInstantTime} from '../../utils/formatDate';
import {describeTiming} from '../Challenges/challengeText';

interface StatusNoteProps {
  challenge: Challenge;
}

function describeLateScores(
  {results: [latestResult]}: Challenge,
  {at, timeZone}: LocalTime,
): string | null {
  if (latestResult === undefined || at >= latestResult.closesAt) {
    return null;
  }
  const {closesAt} = latestResult;
  const closingDay = getDayInTimeZone(new Date(closesAt), timeZone);
  return `Scores from phones that were offline count until ${formatDay(closingDay)}, ${formatInstantTime(closesAt, timeZone)}.`;
}

function getNote(challenge: Challenge, now: LocalTime): string | null {
  switch (challenge.status) {
    case 'pending':
      return isInvitation(challenge)
        ? 'Whoever logs the most wins. Answer before it starts.'
        : `${describeTiming(challenge, now.day)}. Whoever logs the most wins.`;
    case 'active':
      return now.day > challenge.endDay
        ? 'The result is in once the last day has ended for everyone.'
        : null;
    case 'finished':
      return describeLateScores(challenge, now);
    case 'cancelled':
      return 'A challenge takes at least two people.';
  }
}

export function StatusNote({challenge}: StatusNoteProps): ReactElement | null {
  const note = getNote(challenge, useAppSelector(selectLocalTime));
  if (note === null) {
    return null;
  }
  return (
    <AppText variant="caption" color="secondaryText" align="center">
      {note}
    </AppText>
  );
}
