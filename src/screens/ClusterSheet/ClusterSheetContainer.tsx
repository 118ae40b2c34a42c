import {useFormik} from 'formik';
import {nanoid} from 'nanoid';
import type {ReactElement} from 'react';
import {object} from 'yup';
import {FREE_CLUSTER_LIMIT} from '../../../common/limits';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {FormField} from '../../components/FormField';
import {Notice} from '../../components/Notice';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TextField} from '../../components/TextField';
import {selectClusterCapacity} from '../../core/pro/proSelectors';
import {requireClusterCapacity} from '../../core/pro/proThunks';
import {createCluster, renameCluster} from '../../core/rings/clusterThunks';
import type {Cluster, ClusterKind} from '../../domain/ring';
import {nameSchema} from '../../domain/ringForm';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {formatCount} from '../../utils/formatNumber';

interface ClusterSheetContainerProps {
  visible: boolean;
  /** The cluster to rename. Without it, the sheet creates one. */
  cluster?: Cluster;
  onCreated?: (clusterId: string, kind: ClusterKind) => void;
  onClose: () => void;
}

type ClusterFormValues = Pick<Cluster, 'name' | 'kind'>;

const KIND_OPTIONS: {value: ClusterKind; label: string}[] = [
  {value: 'daily', label: 'Daily rings'},
  {value: 'session', label: 'Session counters'},
];

const KIND_HINTS: Record<ClusterKind, string> = {
  daily: 'Goals that start over at midnight and build streaks.',
  session: 'Scores, life totals or sets that you reset yourself.',
};

const FREE_LIMIT_MESSAGE = `You’ve used your ${formatCount(FREE_CLUSTER_LIMIT, 'free cluster')}. Adding another needs Circlet Pro.`;

const validationSchema = object({name: nameSchema});

export function ClusterSheetContainer({
  visible,
  cluster,
  onCreated,
  onClose,
}: ClusterSheetContainerProps): ReactElement {
  const dispatch = useAppDispatch();
  const clusterCapacity = useAppSelector(selectClusterCapacity);
  // Hidden while the sheet closes, when the new cluster has used the capacity.
  const needsPro = visible && !cluster && clusterCapacity === 0;

  async function saveCluster({
    name,
    kind,
  }: ClusterFormValues): Promise<boolean> {
    if (cluster) {
      return dispatch(renameCluster(cluster.id, name));
    }
    const id = nanoid();
    const isCreated =
      (await dispatch(requireClusterCapacity())) &&
      (await dispatch(createCluster({id, name, kind})));
    if (isCreated) {
      onCreated?.(id, kind);
    }
    return isCreated;
  }

  const form = useFormik<ClusterFormValues>({
    initialValues: {name: cluster?.name ?? '', kind: cluster?.kind ?? 'daily'},
    validationSchema,
    onSubmit: async (values, {resetForm}) => {
      const name = values.name.trim();
      if (await saveCluster({...values, name})) {
        onClose();
        resetForm({values: {...values, name: cluster ? name : ''}});
      }
    },
  });

  return (
    <BottomSheet
      visible={visible}
      title={cluster ? 'Rename cluster' : 'New cluster'}
      onClose={onClose}>
      {needsPro && <Notice icon="sparkles" message={FREE_LIMIT_MESSAGE} />}
      <TextField
        label="Cluster name"
        placeholder="Morning routine"
        hint="A cluster is a group of rings or counters."
        value={form.values.name}
        error={form.submitCount > 0 ? form.errors.name : undefined}
        onChangeText={form.handleChange('name')}
        returnKeyType="done"
      />
      {!cluster && (
        <FormField label="Type" hint={KIND_HINTS[form.values.kind]}>
          <SegmentedControl
            options={KIND_OPTIONS}
            value={form.values.kind}
            onChange={kind => form.setFieldValue('kind', kind)}
          />
        </FormField>
      )}
      <Button
        label={cluster ? 'Save name' : 'Create cluster'}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </BottomSheet>
  );
}
