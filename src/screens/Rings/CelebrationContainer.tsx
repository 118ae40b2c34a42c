import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {recordCelebration} from '../../core/rings/clusterThunks';
import {
  selectIsCelebrationDue,
  selectToday,
} from '../../core/rings/ringSelectors';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useIsInForeground} from '../../hooks/useIsInForeground';
import {useServices} from '../../hooks/useServices';
import {Celebration, CELEBRATION_DURATION_MS} from './Celebration';

interface CelebrationContainerProps {
  clusterId: string;
}

/** Plays the celebration once, when its cluster is complete and on screen. */
export function CelebrationContainer({
  clusterId,
}: CelebrationContainerProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const today = useAppSelector(selectToday);
  const isDue = useAppSelector(state =>
    selectIsCelebrationDue(state, clusterId),
  );
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (isDue && isFocused && isInForeground) {
      dispatch(recordCelebration(clusterId, today));
      haptics.playHaptic('success');
      setIsPlaying(true);
    }
  }, [isDue, isFocused, isInForeground, clusterId, today, dispatch, haptics]);

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    const timer = setTimeout(
      () => setIsPlaying(false),
      CELEBRATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isPlaying]);

  return isPlaying ? <Celebration /> : null;
}
