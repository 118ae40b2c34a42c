import HapticFeedback from 'react-native-haptic-feedback';
import type {HapticsService} from '../services/HapticsService';

const FEEDBACK_TYPES = {
  impact: 'impactLight',
  success: 'notificationSuccess',
} as const;

export function createHapticsService(): HapticsService {
  return {playHaptic: kind => HapticFeedback.trigger(FEEDBACK_TYPES[kind])};
}
