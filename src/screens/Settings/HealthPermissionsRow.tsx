import {useState, type ReactElement} from 'react';
import {HEALTH_METRICS} from '../../../common/ringSource';
import {ListRow} from '../../components/ListRow';
import {requestHealthAccess} from '../../core/health/healthThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {BRAND_COLORS} from '../../theme/colors';
import {HealthAccessSheet} from '../HealthAccess/HealthAccessSheet';

export function HealthPermissionsRow(): ReactElement {
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function openSheet(): Promise<void> {
    await dispatch(requestHealthAccess(HEALTH_METRICS));
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListRow
        icon="heart"
        iconColorHex={BRAND_COLORS.rose}
        title="Health permissions"
        subtitle="Choose what Circlet can read"
        onPress={openSheet}
      />
      <HealthAccessSheet
        visible={isSheetVisible}
        title="Health permissions"
        message="Circlet reads Apple Health to fill your rings, and never writes to it. To change what it can read:"
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
