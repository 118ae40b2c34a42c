import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {selectRing, selectRingProgress} from '../../core/rings/ringSelectors';
import {useAppNavigation} from '../../hooks/routes';
import type {RouteProps} from '../../hooks/routes';
import {useAppSelector} from '../../hooks/useAppSelector';
import {DailyRingDetail} from './DailyRingDetail';

/** A deep link can name any id, so this also handles a deleted ring and a counter. */
export function RingDetailContainer({
  route,
}: RouteProps<'RingDetail'>): ReactElement {
  const {ringId} = route.params;
  const navigation = useAppNavigation();
  const ring = useAppSelector(state => selectRing(state, ringId));
  const progress = useAppSelector(state => selectRingProgress(state, ringId));
  const ringExists = ring !== undefined;
  const shownRingIdRef = useRef<string>(undefined);

  // Closes the screen if its ring was deleted while it was open.
  useFocusEffect(
    useCallback(() => {
      if (ringExists) {
        shownRingIdRef.current = ringId;
      } else if (shownRingIdRef.current === ringId) {
        navigation.goBack();
      }
    }, [navigation, ringExists, ringId]),
  );

  if (ring && progress) {
    return <DailyRingDetail key={ringId} ring={ring} progress={progress} />;
  }
  const action = {
    label: 'Go to Rings',
    onPress: () =>
      navigation.navigate('RingsTab', {
        screen: 'Rings',
        params: {clusterId: ring?.clusterId},
        pop: true,
      }),
  };
  return (
    <Screen title={ring?.name ?? 'Ring'} onBack={navigation.goBack}>
      <Card>
        {ring ? (
          <EmptyState
            icon="calculator"
            colorHex={ring.colorHex}
            title="This is a counter"
            message="Counters have no daily goal, streak or history. You’ll find them on the Rings tab."
            action={action}
          />
        ) : (
          <EmptyState
            icon="search"
            title="Ring not found"
            message="It may have been deleted."
            action={action}
          />
        )}
      </Card>
    </Screen>
  );
}
