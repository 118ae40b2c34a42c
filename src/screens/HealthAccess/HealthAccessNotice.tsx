import type {ReactElement} from 'react';
import {selectHealthUnavailability} from '../../core/health/healthSlice';
import {selectRing} from '../../core/rings/ringSelectors';
import {isHealthRing} from '../../domain/healthMetrics';
import {useAppSelector} from '../../hooks/useAppSelector';
import {HealthAccessLink} from './HealthAccessLink';

interface HealthAccessNoticeProps {
  ringId: string;
}

/** Says why a health ring is not filling. Renders nothing for a manual ring or a readable metric. */
export function HealthAccessNotice({
  ringId,
}: HealthAccessNoticeProps): ReactElement | null {
  const ring = useAppSelector(state => selectRing(state, ringId));
  const unavailability = useAppSelector(state =>
    selectHealthUnavailability(state, ringId),
  );
  if (
    ring === undefined ||
    !isHealthRing(ring) ||
    unavailability === undefined
  ) {
    return null;
  }
  return (
    <HealthAccessLink metric={ring.source} unavailability={unavailability} />
  );
}
