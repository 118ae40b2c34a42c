import type {CodegenTypes} from 'react-native';
import type {Unsubscribe} from '../services/Unsubscribe';

/**
 * Subscribes `handler`, then calls `startEvents`. Swift buffers events until
 * that call, so the event that launched the app is not lost.
 */
export function subscribeToNativeEvent<Event>(
  addListener: CodegenTypes.EventEmitter<Event>,
  startEvents: () => void,
  handler: (event: Event) => void,
): Unsubscribe {
  const subscription = addListener(handler);
  startEvents();
  return () => subscription.remove();
}
