import {useState} from 'react';
import type {ImportPreview} from '../../core/dataTransfer/importThunks';
import {
  selectAllRings,
  selectClusters,
  selectToday,
} from '../../core/rings/ringSelectors';
import {selectIsPro} from '../../core/settings/settingsSlice';
import {
  assignClusters,
  type ClusterAssignment,
} from '../../domain/import/assignClusters';
import {applyGoal} from '../../domain/import/importedRing';
import type {ImportedRing} from '../../domain/import/importTypes';
import type {RingMatch} from '../../domain/import/previewRing';
import {useAppSelector} from '../../hooks/useAppSelector';

export interface ImportItem {
  /** Includes the goal that the user supplied. */
  ring: ImportedRing;
  isSelected: boolean;
  /** The file has no goal, and no stored ring supplies one. */
  isGoalEditable: boolean;
  match: RingMatch | undefined;
  /** Set for a selected ring that has no `match`. */
  assignment: ClusterAssignment | undefined;
  warnings: string[];
}

interface ImportSelection {
  items: ImportItem[];
  hasEnteredGoal: boolean;
  toggleRing: (name: string) => void;
  setAllSelected: (isSelected: boolean) => void;
  setGoal: (name: string, goal: number) => void;
}

export function useImportSelection(preview: ImportPreview): ImportSelection {
  const {matchesByName} = preview;
  const today = useAppSelector(selectToday);
  const storedState = {
    clusters: useAppSelector(selectClusters),
    rings: useAppSelector(selectAllRings),
    isPro: useAppSelector(selectIsPro),
  };
  const [rings, setRings] = useState(preview.rings);
  const [excludedNames, setExcludedNames] = useState<string[]>([]);

  const assignmentsByName = assignClusters(
    rings.filter(
      ({name}) => !excludedNames.includes(name) && !matchesByName.has(name),
    ),
    storedState,
  );
  const items = rings.map((ring, index) => ({
    ring,
    isSelected: !excludedNames.includes(ring.name),
    isGoalEditable:
      preview.rings[index]?.revisions.length === 0 &&
      !matchesByName.has(ring.name),
    match: matchesByName.get(ring.name),
    assignment: assignmentsByName.get(ring.name),
    warnings: preview.warnings
      .filter(({ringName}) => ringName === ring.name)
      .map(({message}) => message),
  }));

  return {
    items,
    hasEnteredGoal: rings !== preview.rings,
    toggleRing: name =>
      setExcludedNames(names =>
        names.includes(name)
          ? names.filter(excludedName => excludedName !== name)
          : [...names, name],
      ),
    setAllSelected: isSelected =>
      setExcludedNames(isSelected ? [] : rings.map(({name}) => name)),
    setGoal: (name, goal) =>
      setRings(
        rings.map(ring =>
          ring.name === name ? applyGoal(ring, goal, today) : ring,
        ),
      ),
  };
}
