import {ALL_WEEKDAYS} from '../../../common/day';
import {
  selectClusterRings,
  selectClusters,
} from '../../core/rings/ringSelectors';
import type {Ring} from '../../domain/ring';
import {RING_COLORS} from '../../domain/ringColors';
import {convertToFormValues, type RingFormValues} from '../../domain/ringForm';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useServices} from '../../hooks/useServices';

/** Returns the values of `ring`, or the defaults of a new ring in `clusterId` or else the first cluster. */
export function useInitialFormValues(
  ring: Ring | undefined,
  clusterId: string | undefined,
): RingFormValues {
  const {decimalSeparator} = useServices();
  const clusters = useAppSelector(selectClusters);
  const cluster = clusters.find(({id}) => id === clusterId) ?? clusters[0];
  const clusterRings = useAppSelector(state =>
    selectClusterRings(state, cluster?.id ?? ''),
  );
  if (ring) {
    return convertToFormValues(ring, decimalSeparator);
  }
  const usedColors = clusterRings.map(({colorHex}) => colorHex);
  const color =
    RING_COLORS.find(({colorHex}) => !usedColors.includes(colorHex)) ??
    RING_COLORS[0];
  return {
    kind: cluster?.kind ?? 'daily',
    clusterId: cluster?.id ?? '',
    name: '',
    colorHex: color.colorHex,
    unit: '',
    source: 'manual',
    goal: '',
    step: '1',
    startValue: '0',
    activeDays: ALL_WEEKDAYS,
    reminderTime: null,
  };
}
