import type {Day} from '../day';
import {buildObjectSchema, stringSchema} from './fields';
import type {UserSummary} from './profile';

export interface FeedPayloads {
  nudge: {
    user: UserSummary;
    /** The viewer's own ring; `null` for a general nudge or an unshared ring. */
    ring: {ringId: string; name: string} | null;
  };
  completion: {
    user: UserSummary;
    ringName: string;
    colorHex: string;
    unit: string;
    day: Day;
    value: number;
  };
  challengeResult: {
    challengeId: string;
    metric: string;
    season: number;
    /** Several after a tie; empty if every winner has left the challenge. */
    winners: UserSummary[];
  };
  friendAccepted: {user: UserSummary};
}

type FeedItemType = keyof FeedPayloads;

export type FeedItem = {
  [Type in FeedItemType]: {
    id: string;
    at: string;
    type: Type;
    payload: FeedPayloads[Type];
  };
}[FeedItemType];

export const feedQuerySchema = buildObjectSchema({
  cursor: stringSchema.matches(
    /^\d{1,18}$/,
    '${path} must be the nextCursor of a feed page',
  ),
});

export interface FeedResponse {
  /** Newest first. */
  items: FeedItem[];
  /** `null` on the last page. */
  nextCursor: string | null;
}
