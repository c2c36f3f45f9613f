import { createStore } from 'zustand';
import type { Schemas } from '@/lib/api/types';
import type { AppServices } from '@/lib/services/app-services';

export type User = Schemas['User'];
export type Credentials = Schemas['SignInResult'];

interface SessionState {
  credentials: Credentials | null;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
}

const TOKEN_KEY = 'session-token';
const USER_KEY = 'session-user';

/** Who is signed in. The user is cached beside the token, so that the app opens offline. */
export class Session {
  readonly store = createStore<SessionState>(() => ({ credentials: null, hasExpired: false }));
  private readonly deferringUserIds = new Set<string>();
  private rejectedToken: string | null = null;

  constructor(private readonly services: Pick<AppServices, 'secureStorage' | 'deviceStorage'>) {}

  getCredentials(): Credentials | null {
    return this.store.getState().credentials;
  }

  async restoreCredentials(): Promise<void> {
    const [token, userJson] = await Promise.all([
      this.services.secureStorage.getItem(TOKEN_KEY),
      this.services.deviceStorage.getItem(USER_KEY),
    ]);
    if (token && userJson) {
      this.store.setState({ credentials: { token, user: JSON.parse(userJson) as User } });
    }
  }

  async saveCredentials(credentials: Credentials): Promise<void> {
    // The old token goes first, so that an interruption never pairs it with another user.
    await this.services.secureStorage.removeItem(TOKEN_KEY);
    await this.services.deviceStorage.setItem(USER_KEY, JSON.stringify(credentials.user));
    await this.services.secureStorage.setItem(TOKEN_KEY, credentials.token);
    this.store.setState({ credentials, hasExpired: false });
  }

  /** Ignores a late response for a user who has signed out since. */
  async saveUser(user: User): Promise<void> {
    const credentials = this.getCredentials();
    if (credentials?.user.id !== user.id) return;
    this.store.setState({ credentials: { ...credentials, user } });
    await this.services.deviceStorage.setItem(USER_KEY, JSON.stringify(user));
  }

  async clearCredentials({ hasExpired = false } = {}): Promise<void> {
    this.store.setState({ credentials: null, hasExpired });
    await this.services.secureStorage.removeItem(TOKEN_KEY);
    await this.services.deviceStorage.removeItem(USER_KEY);
  }

  /** Ends the session after a 401, unless `token` belongs to an earlier one. */
  async expireToken(token: string): Promise<void> {
    const credentials = this.getCredentials();
    if (credentials?.token !== token) return;
    if (this.deferringUserIds.has(credentials.user.id)) this.rejectedToken = token;
    else await this.clearCredentials({ hasExpired: true });
  }

  /** While `isDeferred`, a 401 does not sign `userId` out. It takes effect when the deferral ends. */
  async setExpiryDeferred(userId: string, isDeferred: boolean): Promise<void> {
    if (isDeferred) {
      this.deferringUserIds.add(userId);
      return;
    }
    this.deferringUserIds.delete(userId);
    if (this.rejectedToken) await this.expireToken(this.rejectedToken);
  }
}
