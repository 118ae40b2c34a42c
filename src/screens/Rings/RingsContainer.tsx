import {useEffect, useState, type ReactElement} from 'react';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {selectLocalTime} from '../../core/clock/clockSlice';
import {selectClusters} from '../../core/rings/ringSelectors';
import {
  selectSettings,
  settingsChanged,
} from '../../core/settings/settingsSlice';
import {getGreeting} from '../../domain/greeting';
import {useAppNavigation, type RouteProps} from '../../hooks/routes';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useNativeViews} from '../../hooks/useNativeViews';
import {ClusterSheetContainer} from '../ClusterSheet/ClusterSheetContainer';
import {CelebrationContainer} from './CelebrationContainer';
import {ClusterTitle} from './ClusterTitle';
import {DailyPageContainer} from './DailyPageContainer';
import {EmptyCluster} from './EmptyCluster';
import {SessionPageContainer} from './SessionPageContainer';

export function RingsContainer({route}: RouteProps<'Rings'>): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {Pager} = useNativeViews();
  const greeting = useAppSelector(state =>
    getGreeting(selectLocalTime(state).time),
  );
  const clusters = useAppSelector(selectClusters);
  const selectedClusterId = useAppSelector(
    state => selectSettings(state).selectedClusterId,
  );
  const [isClusterSheetVisible, setIsClusterSheetVisible] = useState(false);

  const linkedClusterId = route.params?.clusterId;
  useEffect(() => {
    if (linkedClusterId !== undefined) {
      dispatch(settingsChanged({selectedClusterId: linkedClusterId}));
      navigation.setParams({clusterId: undefined});
    }
  }, [linkedClusterId, dispatch, navigation]);

  const pageIndex = Math.max(
    clusters.findIndex(({id}) => id === selectedClusterId),
    0,
  );
  const selectedCluster = clusters[pageIndex];

  function selectPage(index: number): void {
    dispatch(settingsChanged({selectedClusterId: clusters[index]?.id ?? null}));
  }

  function openRingEditor(clusterId: string): void {
    navigation.navigate('RingEditor', {clusterId});
  }

  function addRing(): void {
    if (selectedCluster) {
      openRingEditor(selectedCluster.id);
    } else {
      setIsClusterSheetVisible(true);
    }
  }

  const pages = clusters.map((cluster, index) => {
    const Page =
      cluster.kind === 'daily' ? DailyPageContainer : SessionPageContainer;
    return (
      <Page
        key={cluster.id}
        cluster={cluster}
        title={
          <ClusterTitle
            name={cluster.name}
            pageIndex={index}
            pageCount={clusters.length}
            onSelectPage={selectPage}
          />
        }
        manageButton={
          <IconButton
            icon="options-outline"
            accessibilityLabel="Manage rings"
            onPress={() => navigation.navigate('ManageRings')}
          />
        }
        emptyState={
          <EmptyCluster
            kind={cluster.kind}
            onAdd={() => openRingEditor(cluster.id)}
          />
        }
      />
    );
  });

  return (
    <Screen
      title={greeting}
      body={selectedCluster ? 'fixed' : 'scroll'}
      headerAction={
        <IconButton
          icon="add"
          variant="translucent"
          accessibilityLabel={
            selectedCluster?.kind === 'session' ? 'Add counter' : 'Add ring'
          }
          onPress={addRing}
        />
      }>
      {selectedCluster ? (
        <>
          <Pager pageIndex={pageIndex} onPageChange={selectPage}>
            {pages}
          </Pager>
          <CelebrationContainer clusterId={selectedCluster.id} />
        </>
      ) : (
        <Card>
          <EmptyCluster kind="daily" onAdd={addRing} />
        </Card>
      )}
      <ClusterSheetContainer
        visible={isClusterSheetVisible}
        onCreated={openRingEditor}
        onClose={() => setIsClusterSheetVisible(false)}
      />
    </Screen>
  );
}
