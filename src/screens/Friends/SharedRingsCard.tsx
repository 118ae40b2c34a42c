import {useState} from 'react';
import type {ReactElement} from 'react';
import {BottomSheet} from '../../components/BottomSheet';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {RowCard} from '../../components/RowCard';
import {RowGroup} from '../../components/RowGroup';
import {selectDailyRings} from '../../core/rings/ringSelectors';
import {useAppSelector} from '../../hooks/useAppSelector';
import {formatCount} from '../../utils/formatNumber';
import {ShareRingContainer} from '../ShareRing/ShareRingContainer';

/** Shows how many rings friends can see, and opens the switches of all rings. */
export function SharedRingsCard(): ReactElement | null {
  const rings = useAppSelector(selectDailyRings);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (rings.length === 0) {
    return null;
  }
  const sharedCount = rings.filter(ring => ring.shareWithFriends).length;
  return (
    <>
      <RowCard>
        <ListRow
          title="Rings you share"
          subtitle={
            sharedCount === 0
              ? 'Choose what friends can see'
              : `Friends see ${sharedCount} of your ${formatCount(rings.length, 'ring')}`
          }
          leading={
            <IconBadge icon={sharedCount === 0 ? 'eye-off' : 'eye'} size={44} />
          }
          onPress={() => setIsSheetVisible(true)}
        />
      </RowCard>
      <BottomSheet
        visible={isSheetVisible}
        title="Rings you share"
        onClose={() => setIsSheetVisible(false)}>
        <RowGroup>
          {rings.map(({id, name}) => (
            <ShareRingContainer key={id} ringId={id} title={name} />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
