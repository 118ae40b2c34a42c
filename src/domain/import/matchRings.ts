import type {Day} from '../../../common/day';
import type {DailyRing} from '../ring';
import type {ImportedRing} from './importTypes';
import {getNameKey} from './ringNames';

export interface MatchCandidate {
  ring: DailyRing;
  clusterName: string;
  historyStartDay: Day;
}

type MatchRule = (imported: ImportedRing, candidate: MatchCandidate) => boolean;

const hasSameName: MatchRule = (imported, {ring}) =>
  getNameKey(imported.name) === getNameKey(ring.name);

const hasSameClusterAndName: MatchRule = (imported, {ring, clusterName}) =>
  getNameKey(imported.baseName) === getNameKey(ring.name) &&
  getNameKey(imported.clusterName) === getNameKey(clusterName);

// Most specific first, so that rings that share a name keep their own histories.
const MATCH_RULES: MatchRule[] = [
  (imported, candidate) =>
    imported.dayRange?.startDay === candidate.historyStartDay &&
    hasSameClusterAndName(imported, candidate),
  hasSameClusterAndName,
  (imported, candidate) =>
    !candidate.ring.archived && hasSameName(imported, candidate),
  hasSameName,
];

/**
 * Returns the stored ring for each imported ring that has one, by imported
 * name. A match has the same name and source, and is used at most once.
 */
export function matchRings(
  importedRings: ImportedRing[],
  candidates: MatchCandidate[],
): Map<string, DailyRing> {
  const matchesByName = new Map<string, DailyRing>();
  let unmatchedCandidates = candidates;
  for (const rule of MATCH_RULES) {
    for (const imported of importedRings) {
      if (matchesByName.has(imported.name)) {
        continue;
      }
      const match = unmatchedCandidates.find(
        candidate =>
          candidate.ring.source === imported.source &&
          rule(imported, candidate),
      );
      if (match) {
        matchesByName.set(imported.name, match.ring);
        unmatchedCandidates = unmatchedCandidates.filter(
          candidate => candidate !== match,
        );
      }
    }
  }
  return matchesByName;
}
