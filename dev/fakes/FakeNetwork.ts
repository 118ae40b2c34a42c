import type {NetworkService} from '../../src/services/NetworkService';
import {createEmitter} from '../../src/utils/createEmitter';

export class FakeNetwork implements NetworkService {
  isOnline = true;

  private readonly reconnections = createEmitter();
  readonly onReconnect = this.reconnections.subscribe;

  fetch: typeof fetch = (input, options) =>
    this.isOnline
      ? fetch(input, options)
      : Promise.reject(new TypeError('Network request failed'));

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (isOnline) {
      this.reconnections.emit();
    }
  }
}
