import type {WriteThunk} from '../core/rings/commitWrite';
import {useAppDispatch} from './useAppDispatch';
import {useServices} from './useServices';

/** Returns a dispatch that plays a haptic once the write is committed. */
export function useHapticDispatch(): (write: WriteThunk) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  return async write => {
    const isCommitted = await dispatch(write);
    if (isCommitted) {
      haptics.playHaptic('impact');
    }
    return isCommitted;
  };
}
