import type {Profile} from '../../common/api/profile';
import {getDayInTimeZone, getEarlierDay, listDays} from '../../common/day';
import type {Day} from '../../common/day';
import {PROFILE_COLUMNS} from '../../server/src/accounts/users';
import {hashText} from '../../server/src/auth/tokens';
import {listChallenges} from '../../server/src/challenges/readChallenges';
import {uploadScores} from '../../server/src/challenges/uploadScores';
import type {ServerContext} from '../../server/src/context';
import {putSnapshot} from '../../server/src/snapshots/snapshotService';
import {listOpenSeasons} from '../../src/domain/challenges/schedule';
import {SAMPLE_ACCOUNTS} from '../testAccounts';

// The ids are those of the preview's sample data, so its rings are already entered.
export const SAMPLE_RINGS = {
  pushups: {
    ringId: 'pushups',
    name: 'Pushups',
    source: 'manual',
    colorHex: '#AE1C8B',
    unit: 'reps',
    goal: 50,
  },
  reading: {
    ringId: 'reading',
    name: 'Reading',
    source: 'manual',
    colorHex: '#F3AA3C',
    unit: 'pages',
    goal: 20,
  },
  steps: {
    ringId: 'steps',
    name: 'Steps',
    source: 'steps',
    colorHex: '#00967C',
    unit: 'steps',
    goal: 10_000,
  },
} as const;

export type SampleRing = (typeof SAMPLE_RINGS)[keyof typeof SAMPLE_RINGS];

/** Returns 30% to 129% of the goal, the same for the same user, ring and day. */
function computeSampleValue(user: Profile, ring: SampleRing, day: Day): number {
  const hash = hashText(`${user.inviteCode} ${ring.ringId} ${day}`);
  const percent = 30 + (Number.parseInt(hash.slice(0, 8), 16) % 100);
  return Math.round((ring.goal * percent) / 100);
}

async function uploadUserActivity(
  server: ServerContext,
  user: Profile,
): Promise<void> {
  const now = server.getNow();
  const today = getDayInTimeZone(now, user.timeZone);
  const device = {timeZone: user.timeZone, recordedAt: now.toISOString()};
  const {challenges} = await listChallenges(server, user.userId);

  for (const ring of Object.values(SAMPLE_RINGS)) {
    const value = computeSampleValue(user, ring, today);
    await putSnapshot(server, user, {
      ...ring,
      ...device,
      day: today,
      value,
      active: true,
    });

    const enteredChallenges = challenges.filter(
      ({ringId}) => ringId === ring.ringId,
    );
    for (const challenge of enteredChallenges) {
      const openSeasons = listOpenSeasons(challenge, {
        at: now.toISOString(),
        day: today,
      });
      for (const {startDay, endDay} of openSeasons) {
        const scores = listDays(startDay, getEarlierDay(endDay, today)).map(
          day => ({
            day,
            amount: computeSampleValue(user, ring, day),
          }),
        );
        await uploadScores(server, user, {
          ...device,
          challengeId: challenge.id,
          scores,
        });
      }
    }
  }
}

/** Uploads today's rings and the open scores for each sample account that nobody is signed in to. */
export async function uploadSampleActivity(
  server: ServerContext,
): Promise<void> {
  const {database} = server;
  const users: Profile[] = await database('users')
    .whereIn(
      'apple_user_id',
      SAMPLE_ACCOUNTS.map(account => account.appleUserId),
    )
    .whereNotIn('id', database('auth_sessions').select('user_id'))
    .select(PROFILE_COLUMNS);
  for (const user of users) {
    await uploadUserActivity(server, user);
  }
}
