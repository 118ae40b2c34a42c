import {randomUUID} from 'node:crypto';
import type {Profile} from '../../common/api/profile';
import {addDays, getDayInTimeZone} from '../../common/day';
import {upsertUser} from '../../server/src/accounts/users';
import {acceptChallenge} from '../../server/src/challenges/acceptChallenge';
import {createChallenge} from '../../server/src/challenges/createChallenge';
import type {ServerContext} from '../../server/src/context';
import {addFriend} from '../../server/src/friends/friendRequests';
import {sendNudge} from '../../server/src/nudges/sendNudge';
import {claimPurchase} from '../../server/src/purchases/purchaseService';
import {addMilliseconds, DAY_MS} from '../../server/src/time';
import {buildFakeSignedTransaction, SAMPLE_ACCOUNTS} from '../testAccounts';
import type {SampleAccount} from '../testAccounts';
import {SAMPLE_RINGS, uploadSampleActivity} from './sampleActivity';
import type {SampleRing} from './sampleActivity';

const {timeZone} = Intl.DateTimeFormat().resolvedOptions();

interface SampleChallenge {
  ring: SampleRing;
  days: number;
  recurring: boolean;
  creator: Profile;
  acceptedUsers: Profile[];
  invitedUsers: Profile[];
}

function rewindClock(server: ServerContext, dayCount: number): ServerContext {
  return {
    ...server,
    getNow: () => addMilliseconds(server.getNow(), -dayCount * DAY_MS),
  };
}

async function createSampleUser(
  server: ServerContext,
  {appleUserId, fullName, inviteCode, pro}: SampleAccount,
): Promise<Profile> {
  const identity = {appleUserId, refreshToken: 'fake-refresh-token'};
  const user = await upsertUser(server.database, identity, {
    fullName,
    timeZone,
  });
  await server
    .database('users')
    .where('id', user.userId)
    .update({invite_code: inviteCode});
  if (pro) {
    const signedTransaction = buildFakeSignedTransaction(appleUserId);
    await claimPurchase(server, user, {signedTransaction});
  }
  return {...user, inviteCode, pro};
}

async function sendFriendRequest(
  server: ServerContext,
  requester: Profile,
  {inviteCode}: Profile,
): Promise<void> {
  await addFriend(server, requester, {id: randomUUID(), inviteCode});
}

async function makeFriends(
  server: ServerContext,
  first: Profile,
  second: Profile,
): Promise<void> {
  await sendFriendRequest(server, first, second);
  await sendFriendRequest(server, second, first);
}

/** Creates a challenge that starts on the day after the server's current one. */
async function createSampleChallenge(
  server: ServerContext,
  {
    ring,
    days,
    recurring,
    creator,
    acceptedUsers,
    invitedUsers,
  }: SampleChallenge,
): Promise<void> {
  const id = randomUUID();
  await createChallenge(server, creator, {
    ...ring,
    id,
    metric: ring.name,
    friendIds: [...acceptedUsers, ...invitedUsers].map(user => user.userId),
    startDay: addDays(getDayInTimeZone(server.getNow(), timeZone), 1),
    days,
    recurring,
    timeZone,
  });
  for (const user of acceptedUsers) {
    await acceptChallenge(server, user, id, {...ring, timeZone});
  }
}

/** Seeds twelve days of the sample accounts' history, unless one of them exists. */
export async function seedSampleAccounts(server: ServerContext): Promise<void> {
  const existingUser = await server
    .database('users')
    .whereIn(
      'apple_user_id',
      SAMPLE_ACCOUNTS.map(account => account.appleUserId),
    )
    .first('id');
  if (existingUser) {
    return;
  }

  const pastServer = rewindClock(server, 12);
  const maya = await createSampleUser(pastServer, SAMPLE_ACCOUNTS[0]);
  const ben = await createSampleUser(pastServer, SAMPLE_ACCOUNTS[1]);
  const sara = await createSampleUser(pastServer, SAMPLE_ACCOUNTS[2]);
  const ken = await createSampleUser(pastServer, SAMPLE_ACCOUNTS[3]);
  const ava = await createSampleUser(pastServer, SAMPLE_ACCOUNTS[4]);
  await makeFriends(pastServer, maya, ben);
  await makeFriends(pastServer, maya, sara);
  await makeFriends(pastServer, maya, ken);
  await makeFriends(pastServer, sara, ben);

  await createSampleChallenge(pastServer, {
    ring: SAMPLE_RINGS.pushups,
    days: 7,
    recurring: true,
    creator: maya,
    acceptedUsers: [ben],
    invitedUsers: [],
  });
  await createSampleChallenge(pastServer, {
    ring: SAMPLE_RINGS.steps,
    days: 7,
    recurring: false,
    creator: maya,
    acceptedUsers: [ben, sara, ken],
    invitedUsers: [],
  });
  // Five days ago was the last day of both first seasons.
  await uploadSampleActivity(rewindClock(server, 5));
  await uploadSampleActivity(rewindClock(server, 4));
  await uploadSampleActivity(rewindClock(server, 1));

  await createSampleChallenge(server, {
    ring: SAMPLE_RINGS.reading,
    days: 5,
    recurring: false,
    creator: sara,
    acceptedUsers: [],
    invitedUsers: [maya, ben],
  });
  await sendFriendRequest(server, ava, maya);
  await sendNudge(server, sara, {
    id: randomUUID(),
    toId: maya.userId,
    ringId: null,
  });
}
