import type {LinkService} from '../../src/services/LinkService';
import {createEmitter} from '../../src/utils/createEmitter';

export class FakeLinks implements LinkService {
  initialUrl: string | null = null;
  openedUrls: string[] = [];

  private readonly urlEvents = createEmitter<string>();
  readonly onUrl = this.urlEvents.subscribe;
  readonly emitUrl = this.urlEvents.emit;

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  openSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}
