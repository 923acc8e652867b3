import type {User} from 'data/api';
import type {DeviceStorage} from 'data/storage/DeviceStorage';
import type {SecureStorageService} from 'services/secureStorage';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {readSecret, writeSecret} from './keychain';
import {createSignedOutSession} from './slice';
import {SESSION_STATUSES, type SessionState} from './types';

const SESSION_NAME = 'session';
const CREDENTIAL_KEY = 'credential';

const userSchema: z.ZodType<User> = z.looseObject({
  id: z.string(),
  email: z.string(),
  openToPlay: z.boolean(),
  hasAcceptedRules: z.boolean(),
  createdAt: z.string(),
});

const sessionSchema = z.object({
  status: z.enum(SESSION_STATUSES),
  deviceId: z.string(),
  user: userSchema.nullable(),
  tokenReceivedAt: z.number(),
});

// The two stores share no transaction. `userId` prevents an interrupted sign-in
// from pairing one account's data with another account's token.
const credentialSchema = z.object({userId: z.string(), token: z.string()});

/** Keeps the token in the keychain, and the rest of the session in storage. */
export class SessionStorage {
  private token: string | null = null;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly keychain: SecureStorageService,
  ) {}

  async readSession(): Promise<SessionState> {
    const [session] = await this.storage.readValues(
      [SESSION_NAME],
      sessionSchema,
    );
    if (!session) {
      return createSignedOutSession(createUuid());
    }
    if (session.status !== 'signedIn') {
      return {...session, token: null};
    }
    const credential = await this.readCredential();
    if (!credential || credential.userId !== session.user?.id) {
      return {...session, status: 'expired', token: null};
    }
    this.token = credential.token;
    return {...session, token: credential.token};
  }

  async writeSession({token, ...session}: SessionState): Promise<void> {
    this.storage.writeValues([[SESSION_NAME, session]]);
    // iOS replaces a keychain item in two steps, so an unchanged one is skipped.
    if (token === null) {
      await this.removeToken();
    } else if (token !== this.token) {
      this.token = token;
      const credential = {userId: session.user?.id, token};
      await writeSecret(this.keychain, CREDENTIAL_KEY, credential);
    }
    await this.storage.flush();
  }

  /** Also finds the token of an earlier installation, which iOS keeps. */
  async findToken(): Promise<string | undefined> {
    return this.token ?? (await this.readCredential())?.token;
  }

  removeToken(): Promise<void> {
    this.token = null;
    return writeSecret(this.keychain, CREDENTIAL_KEY, null);
  }

  private readCredential() {
    return readSecret(this.keychain, CREDENTIAL_KEY, credentialSchema);
  }
}
