export type HapticKind = 'impact' | 'success';

export interface HapticsService {
  playHaptic(kind: HapticKind): void;
}
