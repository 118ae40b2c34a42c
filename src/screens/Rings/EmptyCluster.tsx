import type {ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import type {ClusterKind} from '../../domain/ring';

interface EmptyClusterProps {
  kind: ClusterKind;
  onAdd: () => void;
}

export function EmptyCluster({kind, onAdd}: EmptyClusterProps): ReactElement {
  return kind === 'daily' ? (
    <EmptyState
      icon="sparkles-outline"
      title="Start with one goal"
      message="No rings yet – tap + to build one."
      action={{label: 'Build a ring', onPress: onAdd}}
    />
  ) : (
    <EmptyState
      icon="dice-outline"
      title="Keep score of anything"
      message="No counters yet – tap + to build one."
      action={{label: 'Build a counter', onPress: onAdd}}
    />
  );
}
