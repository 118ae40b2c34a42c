import type {
  Challenge,
  ChallengeParticipant,
} from '../../../common/api/challenges';

export interface Standing extends ChallengeParticipant {
  /** Starts at 1. Equal totals share a rank. */
  rank: number;
  isViewer: boolean;
}

export interface HeadToHead {
  viewer: Standing;
  /** The other participant with the highest total. */
  opponent: Standing;
}

/** Returns the accepted participants by descending total; the viewer is first among equals. */
export function listStandings(
  {participants}: Challenge,
  viewerId: string | null,
): Standing[] {
  const accepted = participants.filter(({status}) => status === 'accepted');
  return accepted
    .map(participant => ({
      ...participant,
      rank: accepted.filter(({total}) => total > participant.total).length + 1,
      isViewer: participant.userId === viewerId,
    }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        Number(second.isViewer) - Number(first.isViewer),
    );
}

/** Returns `undefined` unless the challenge has scores to compare. */
export function findHeadToHead(
  challenge: Challenge,
  viewerId: string | null,
): HeadToHead | undefined {
  if (challenge.status === 'pending' || challenge.status === 'cancelled') {
    return undefined;
  }
  const standings = listStandings(challenge, viewerId);
  const viewer = standings.find(({isViewer}) => isViewer);
  const opponent = standings.find(({isViewer}) => !isViewer);
  return viewer && opponent && {viewer, opponent};
}
