import type {RingArcData} from '../../components/NestedRings';
import type {HeadToHead, Standing} from '../../domain/challenges/standings';

/** A gray with 3:1 contrast on the cards of both themes. */
const OPPONENT_COLOR_HEX = '#868E9C';

/** The viewer has the challenge's color everywhere. */
export function getStandingColor(
  {isViewer}: Standing,
  colorHex: string,
): string {
  return isViewer ? colorHex : OPPONENT_COLOR_HEX;
}

/** Returns an arc for each side, relative to the higher total. */
export function buildHeadToHeadArcs(
  {viewer, opponent}: HeadToHead,
  colorHex: string,
): RingArcData[] {
  const highestTotal = Math.max(viewer.total, opponent.total);
  return [viewer, opponent].map(standing => ({
    id: standing.userId,
    colorHex: getStandingColor(standing, colorHex),
    progress: highestTotal === 0 ? 0 : standing.total / highestTotal,
  }));
}
