import {addDays, getLaterDay, listDays, type Day} from '../../common/day';
import {summarizeDay} from '../domain/daySummary';
import type {Badge, RingProgress} from '../domain/ringProgress';
import {BADGE_MILESTONES, type Streak} from '../domain/streak';
import {insertBadges, listBadges} from './badgeRepository';
import type {Transaction} from './Database';
import {getHistoryStartDay} from './dayValueRepository';
import {listEffectiveEntries} from './eventRepository';
import {loadRingHistory} from './historyRepository';
import {refreshStreak} from './refreshStreak';

/** Stores the badges that `streak` has newly earned, and returns all of the ring's badges. */
async function awardBadges(
  transaction: Transaction,
  ringId: string,
  streak: Streak,
): Promise<Badge[]> {
  const storedBadges = await listBadges(transaction, ringId);
  const newBadges = BADGE_MILESTONES.filter(
    milestone =>
      milestone <= streak.best &&
      !storedBadges.some(badge => badge.milestone === milestone),
  ).map(milestone => ({milestone, announced: false}));
  await insertBadges(transaction, ringId, newBadges);
  return [...storedBadges, ...newBadges];
}

/** Updates a daily ring's cached streak and badges for `today`, and returns its progress. */
export async function refreshRingProgress(
  transaction: Transaction,
  ringId: string,
  today: Day,
): Promise<RingProgress> {
  const range = {startDay: addDays(today, -6), endDay: addDays(today, 1)};
  const historyStartDay = await getHistoryStartDay(transaction, ringId);
  const history = await loadRingHistory(transaction, ringId, range);
  const recentDays = listDays(
    getLaterDay(range.startDay, historyStartDay),
    range.endDay,
  ).map(day => summarizeDay(history, day));
  const streak = await refreshStreak(transaction, ringId, recentDays, today);
  return {
    historyStartDay,
    today: summarizeDay(history, today),
    todaySum: history.valuesByDay.get(today) ?? 0,
    todayEntries: await listEffectiveEntries(transaction, ringId, today),
    recentDays,
    upcomingRestDays: [...history.restDays].filter(day => day >= today),
    streak,
    badges: await awardBadges(transaction, ringId, streak),
  };
}
