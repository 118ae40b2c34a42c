import type {TokenStore} from '../../src/services/TokenStore';
import {createEmitter} from '../../src/utils/createEmitter';

export class FakeTokenStore implements TokenStore {
  token: string | null = null;

  private readonly deletions = createEmitter();
  readonly onDelete = this.deletions.subscribe;

  async getToken(): Promise<string | null> {
    return this.token;
  }

  async setToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
    this.deletions.emit();
  }
}
