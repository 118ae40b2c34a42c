import {useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {shareProgressCard} from '../../core/export/exportThunks';
import type {Ring} from '../../domain/ring';
import type {RingProgress} from '../../domain/ringProgress';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {RADII} from '../../theme/metrics';
import {ProgressCard} from './ProgressCard';

interface ProgressCardContainerProps {
  ring: Ring;
  progress: RingProgress;
}

/** A row that opens a preview of the progress card, which is shared as a PNG. */
export function ProgressCardContainer({
  ring,
  progress,
}: ProgressCardContainerProps): ReactElement {
  const dispatch = useAppDispatch();
  const cardRef = useRef<View>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage(): Promise<void> {
    setIsSharing(true);
    await dispatch(
      shareProgressCard(() =>
        captureRef(cardRef, {format: 'png', result: 'base64'}),
      ),
    );
    setIsSharing(false);
  }

  return (
    <View>
      <ListRow
        icon="image"
        iconColorHex={ring.colorHex}
        title="Share progress card"
        subtitle="A picture of your ring and streak"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title="Progress card"
        onClose={() => setIsSheetVisible(false)}>
        <View style={styles.frame}>
          <View ref={cardRef} collapsable={false}>
            <ProgressCard ring={ring} progress={progress} />
          </View>
        </View>
        <Button
          label="Share"
          icon="share-outline"
          loading={isSharing}
          onPress={shareImage}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // Outside the captured view, so that the image has no transparent corners.
  frame: {
    alignSelf: 'center',
    width: 320,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: RADII.panel,
  },
});
