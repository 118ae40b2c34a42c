import type {LifecycleService} from '../../src/services/LifecycleService';
import {createEmitter} from '../../src/utils/createEmitter';

export class FakeLifecycle implements LifecycleService {
  private readonly foregroundEvents = createEmitter();
  private readonly backgroundRefreshEvents = createEmitter();

  readonly onForeground = this.foregroundEvents.subscribe;
  readonly emitForeground = this.foregroundEvents.emit;
  readonly onBackgroundRefresh = this.backgroundRefreshEvents.subscribe;
  readonly emitBackgroundRefresh = this.backgroundRefreshEvents.emit;
}
