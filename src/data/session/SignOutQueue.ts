import {toApiError} from 'data/api';
import {sendHttpRequest} from 'data/api/sendRequest';
import {RetryScheduler} from 'data/sync/RetryScheduler';
import type {Unsubscribe} from 'services/subscription';
import type {Services} from 'services/types';
import {z} from 'zod';
import {readSecret, writeSecret} from './keychain';

const TOKENS_KEY = 'signedOutTokens';

/**
 * Ends sessions on the server, which also stops their pushes. A token stays in
 * the keychain until the server has answered, so sign-out works offline.
 */
export class SignOutQueue {
  private readonly scheduler = new RetryScheduler();
  private readonly tokens: Promise<Set<string>>;
  private readonly unsubscribeFromNetwork: Unsubscribe;

  constructor(private readonly services: Services) {
    this.tokens = this.readTokens();
    this.unsubscribeFromNetwork = services.network.subscribe(isOnline => {
      if (isOnline) {
        this.startAttempt();
      }
    });
  }

  /** Resolves once `token` is stored, without waiting for the server. */
  async enqueue(token: string): Promise<void> {
    (await this.tokens).add(token);
    await this.writeTokens();
    this.startAttempt();
  }

  stop(): void {
    this.unsubscribeFromNetwork();
    this.scheduler.stop();
  }

  private startAttempt(): void {
    void this.scheduler.run(async () => {
      const tokens = await this.tokens;
      for (const token of tokens) {
        if (await this.endSession(token)) {
          tokens.delete(token);
          await this.writeTokens();
        }
      }
      return tokens.size === 0 ? 'done' : 'retry';
    });
  }

  /** Resolves to whether the session has ended, now or earlier. */
  private async endSession(token: string): Promise<boolean> {
    try {
      await sendHttpRequest(
        {url: '/auth/session', method: 'DELETE', signal: this.scheduler.signal},
        {apiUrl: this.services.config.apiUrl, token},
      );
      return true;
    } catch (error) {
      return toApiError(error).status === 401;
    }
  }

  private async readTokens(): Promise<Set<string>> {
    const {secureStorage} = this.services;
    return new Set(
      await readSecret(secureStorage, TOKENS_KEY, z.array(z.string())),
    );
  }

  private async writeTokens(): Promise<void> {
    const tokens = [...(await this.tokens)];
    await writeSecret(
      this.services.secureStorage,
      TOKENS_KEY,
      tokens.length > 0 ? tokens : null,
    );
  }
}
