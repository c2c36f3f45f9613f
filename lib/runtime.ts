import type { QueryClient } from '@tanstack/react-query';
import { once } from 'es-toolkit';
import { createApiClient, type ApiClient } from '@/lib/api/client';
import { createQueryClient } from '@/lib/api/query-client';
import type { AppServices } from '@/lib/services/app-services';
import { openAccount, type Account } from '@/lib/session/account';
import { Session } from '@/lib/session/session';
import { createSettingsStore, type SettingsStore } from '@/lib/settings/settings-store';

/** The app's state outside React, which screens and background tasks share. */
export interface AppRuntime {
  services: AppServices;
  /** For routes that need no session. Each `Account` has a client of its own. */
  publicApi: ApiClient;
  queryClient: QueryClient;
  session: Session;
  settings: SettingsStore;
  /** Loads the stored session and settings. Later calls return the first call's promise. */
  restoreState(): Promise<void>;
  /** Opens the account on first use and returns the same object afterwards. */
  getAccount(userId: string): Promise<Account>;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const queryClient = createQueryClient();
  const session = new Session(services);
  const settings = createSettingsStore(services.deviceStorage);
  const accounts = new Map<string, Promise<Account>>();

  session.store.subscribe(({ credentials }, { credentials: previous }) => {
    if (!previous || previous.user.id === credentials?.user.id) return;
    queryClient.clear();
    // A preset belongs to one account.
    settings.setState({ stylePresetId: null });
  });

  function getAccount(userId: string): Promise<Account> {
    let account = accounts.get(userId);
    if (!account) {
      account = openAccount(services, session, settings, userId);
      accounts.set(userId, account);
      // A failure is not cached, so that the caller can retry.
      account.catch(() => accounts.delete(userId));
    }
    return account;
  }

  return {
    services,
    publicApi: createApiClient(services),
    queryClient,
    session,
    settings,
    restoreState: once(async () => {
      await Promise.all([session.restoreCredentials(), settings.persist.rehydrate()]);
    }),
    getAccount,
  };
}
