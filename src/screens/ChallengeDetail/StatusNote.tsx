import type {ReactElement} from 'react';
import type {Challenge} from '../../../common/api/challenges';
import {AppText} from '../../components/AppText';
import {selectLocalTime} from '../../core/clock/clockSlice';
import {isInvitation} from '../../domain/challenges/schedule';
import type {LocalTime} from '../../domain/localTime';
import {useAppSelector} from '../../hooks/useAppSelector';
import {describeTiming} from '../Challenges/challengeText';

interface StatusNoteProps {
  challenge: Challenge;
}

function describeRules({recurring}: Challenge): string {
  return recurring
    ? 'Whoever logs the most wins each season.'
    : 'Whoever logs the most wins.';
}

function getNote(challenge: Challenge, now: LocalTime): string | null {
  switch (challenge.status) {
    case 'pending':
      return isInvitation(challenge)
        ? `${describeRules(challenge)} Answer before it starts.`
        : `${describeTiming(challenge, now.day)}. ${describeRules(challenge)}`;
    case 'active':
      return now.day > challenge.endDay
        ? 'The result is in once the last day has ended for everyone.'
        : null;
    case 'finished':
      return challenge.results.some(({closesAt}) => now.at < closesAt)
        ? 'Scores logged offline can still change this result.'
        : null;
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
