import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {reorderClusters} from '../../core/rings/clusterThunks';
import {selectClusters} from '../../core/rings/ringSelectors';
import {settingsChanged} from '../../core/settings/settingsSlice';
import {useAppNavigation} from '../../hooks/routes';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {moveItem} from '../../utils/moveItem';
import {ClusterSheetContainer} from '../ClusterSheet/ClusterSheetContainer';
import {ArchivedRingsContainer} from './ArchivedRingsContainer';
import {ClusterCardContainer} from './ClusterCardContainer';
import {ClusterMenuContainer} from './ClusterMenuContainer';

export function ManageRingsContainer(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const clusters = useAppSelector(selectClusters);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const clusterIds = clusters.map(cluster => cluster.id);

  return (
    <Screen title="Manage rings" onBack={navigation.goBack}>
      {clusters.length === 0 && (
        <Card>
          <EmptyState
            icon="albums"
            title="No clusters yet"
            message="A cluster is a group of rings or counters."
          />
        </Card>
      )}
      {clusters.map((cluster, index) => (
        <ClusterCardContainer
          key={cluster.id}
          cluster={cluster}
          menu={
            <ClusterMenuContainer
              cluster={cluster}
              canMoveUp={index > 0}
              canMoveDown={index < clusters.length - 1}
              onMove={offset =>
                dispatch(
                  reorderClusters(moveItem(clusterIds, index, index + offset)),
                )
              }
            />
          }
        />
      ))}
      <Button
        label="New cluster"
        icon="add"
        onPress={() => setIsSheetVisible(true)}
      />
      <ArchivedRingsContainer />
      <ClusterSheetContainer
        visible={isSheetVisible}
        onCreated={selectedClusterId =>
          dispatch(settingsChanged({selectedClusterId}))
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
