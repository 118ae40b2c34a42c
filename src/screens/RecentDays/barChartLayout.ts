import type {UnlockedDay} from '../../domain/heatMap';

/** A goal line across the bars from `startIndex` through `endIndex`. */
interface GoalSegment {
  goal: number;
  startIndex: number;
  endIndex: number;
}

/** Returns a segment for each run of active, tracked days that have the same goal. */
export function listGoalSegments(days: UnlockedDay[]): GoalSegment[] {
  const segments: GoalSegment[] = [];
  for (const [index, {goal, shade}] of days.entries()) {
    if (shade === 'inactive' || shade === 'untracked') {
      continue;
    }
    const lastSegment = segments.at(-1);
    if (lastSegment?.goal === goal && lastSegment.endIndex === index - 1) {
      lastSegment.endIndex = index;
    } else {
      segments.push({goal, startIndex: index, endIndex: index});
    }
  }
  return segments;
}

/** Returns the amount at the top of the chart: the highest value or goal of `days`. */
export function computeAxisMaximum(days: UnlockedDay[]): number {
  return Math.max(...days.flatMap(({value, goal}) => [value, goal]));
}
