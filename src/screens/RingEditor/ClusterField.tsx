import {useState, type ReactElement} from 'react';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {FormField} from '../../components/FormField';
import type {Cluster, ClusterKind} from '../../domain/ring';
import {ClusterSheetContainer} from '../ClusterSheet/ClusterSheetContainer';

interface ClusterFieldProps {
  clusters: Cluster[];
  clusterId: string;
  error?: string;
  canCreate: boolean;
  onChange: (clusterId: string, kind: ClusterKind) => void;
}

export function ClusterField({
  clusters,
  clusterId,
  error,
  canCreate,
  onChange,
}: ClusterFieldProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <FormField label="Cluster" error={error}>
      <ChipGroup>
        {clusters.map(({id, name, kind}) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === clusterId}
            onPress={() => onChange(id, kind)}
          />
        ))}
        {canCreate && (
          <Chip
            label="New cluster"
            icon="add"
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ChipGroup>
      <ClusterSheetContainer
        visible={isSheetVisible}
        onCreated={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </FormField>
  );
}
