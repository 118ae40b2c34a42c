import type {
  HapticKind,
  HapticsService,
} from '../../src/services/HapticsService';

export class FakeHaptics implements HapticsService {
  playedKinds: HapticKind[] = [];

  playHaptic(kind: HapticKind): void {
    this.playedKinds.push(kind);
  }
}
