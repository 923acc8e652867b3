import type {User} from 'data/api';
import type {DeviceStorage} from 'data/storage/DeviceStorage';
import {decodeValue, encodeValue} from 'data/storage/format';
import type {SecureStorageService} from 'services/secureStorage';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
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
    const text = await this.keychain.getItem(CREDENTIAL_KEY).catch(() => null);
    const credential = decodeValue(text ?? '', credentialSchema);
    return credential && credential.userId === session.user?.id
      ? {...session, token: credential.token}
      : {...session, status: 'expired', token: null};
  }

  async writeSession({token, ...session}: SessionState): Promise<void> {
    this.storage.writeValues([[SESSION_NAME, session]]);
    const keychainWrite = token
      ? this.keychain.setItem(
          CREDENTIAL_KEY,
          encodeValue({userId: session.user?.id, token}),
        )
      : this.keychain.removeItem(CREDENTIAL_KEY);
    // After a keychain failure the token still works until the next launch.
    await Promise.allSettled([keychainWrite, this.storage.flush()]);
  }
}
