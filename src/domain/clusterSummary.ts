import type {DaySummary} from './daySummary';
import {computeProgress, convertToPercent} from './progress';

interface ClusterSummary {
  completedCount: number;
  remainingCount: number;
  /** The mean progress of the active rings; `null` when no ring is active. */
  percent: number | null;
}

/** Summarizes one day of a cluster's rings. Inactive rings do not count. */
export function summarizeCluster(daySummaries: DaySummary[]): ClusterSummary {
  const activeSummaries = daySummaries.filter(summary => summary.active);
  const activeCount = activeSummaries.length;
  const completedCount = activeSummaries.filter(
    summary => summary.completed,
  ).length;
  const progressSum = activeSummaries.reduce(
    (sum, {value, goal}) => sum + computeProgress(value, goal),
    0,
  );
  return {
    completedCount,
    remainingCount: activeCount - completedCount,
    percent:
      activeCount === 0 ? null : convertToPercent(progressSum / activeCount),
  };
}

/** True when at least one ring is active and every active ring is completed. */
export function areActiveRingsCompleted(daySummaries: DaySummary[]): boolean {
  const {completedCount, remainingCount} = summarizeCluster(daySummaries);
  return completedCount > 0 && remainingCount === 0;
}
