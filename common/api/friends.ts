import type {InferType} from 'yup';
import type {Day} from '../day';
import {
  booleanSchema,
  buildObjectSchema,
  idSchema,
  stringSchema,
} from './fields';
import type {Profile, UserSummary} from './profile';
import type {SharedRingSnapshot} from './snapshots';

/** Omits 0, O, 1 and I, which are easily confused. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const INVITE_CODE_PATTERN = new RegExp(
  `^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`,
);

export function normalizeInviteCode(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

/** Ignores case and spaces. Its messages are written for the user. */
export const inviteCodeSchema = stringSchema
  .required('Enter your friend’s invite code.')
  .test(
    'inviteCode',
    `A code has ${INVITE_CODE_LENGTH} letters and digits, and never 0, O, 1 or I.`,
    text => INVITE_CODE_PATTERN.test(normalizeInviteCode(text)),
  );

export interface Friend extends UserSummary {
  /** The current date in the friend's time zone. */
  today: Day;
  /** When `today` ends, so that a cached copy can tell that it is out of date. */
  todayEndsAt: string;
  /** Each shared ring's latest snapshot, by name. Its `day` may precede `today`. */
  rings: SharedRingSnapshot[];
  /** How many more nudges the viewer may send this friend today. */
  remainingNudgeCount: number;
}

export interface FriendRequest {
  id: string;
  /** The other party. */
  user: UserSummary;
  createdAt: string;
}

export interface FriendsResponse {
  profile: Profile;
  friends: Friend[];
  incomingRequests: FriendRequest[];
  outgoingRequests: FriendRequest[];
}

export const addFriendSchema = buildObjectSchema({
  id: idSchema,
  inviteCode: inviteCodeSchema,
});

export type AddFriendRequest = InferType<typeof addFriendSchema>;

export interface AddFriendResponse {
  /** `accepted` if the two were friends already, or had asked each other. */
  status: 'pending' | 'accepted';
  user: UserSummary;
}

export const respondToFriendSchema = buildObjectSchema({
  requestId: idSchema,
  accept: booleanSchema.required(),
});

export type RespondToFriendRequest = InferType<typeof respondToFriendSchema>;

export const REPORT_REASONS = [
  'offensiveContent',
  'harassment',
  'spam',
  'other',
] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportUserSchema = buildObjectSchema({
  id: idSchema,
  reason: stringSchema.required().oneOf(REPORT_REASONS),
});

export type ReportUserRequest = InferType<typeof reportUserSchema>;
