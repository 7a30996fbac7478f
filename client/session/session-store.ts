import { getAccountQueryKey } from '@api/@tanstack/react-query.gen';
import { endSession } from '@api/sdk.gen';
import type { SignInResult } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { addTokenRejectionListener } from '@/api/http';
import { migrateStorage } from '@/offline/migrations/migrate-storage';
import { QueryPersister } from '@/offline/query-persister';
import {
  deleteUserValues,
  listUserKeys,
  readUserValue,
  writeUserValue,
} from '@/offline/user-storage';
import type { DeviceServices } from '@/platform/device-services';
import { openSession, type Session } from './open-session';

export const TOKEN_KEY = 'session-token';
/** The token of a session that the server has not yet been told to end. */
const SIGNED_OUT_TOKEN_KEY = 'signed-out-token';
const OWNER_KEY = 'owner-id';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; hasExpired: boolean; isAccountDeleted?: boolean }
  | { status: 'signedIn'; session: Session };

/** Who is signed in on this phone, and what happens to their data when that changes. */
export class SessionStore {
  private state: SessionState = { status: 'loading' };
  private removeRejectionListener?: () => void;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly device: Pick<
      DeviceServices,
      'secureStorage' | 'fileStorage' | 'location' | 'push'
    >,
  ) {}

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async restoreSession(): Promise<void> {
    // With a full disk the version cannot be written, and the migration runs again at the next launch.
    await migrateStorage().catch(() => undefined);
    const token = await this.readToken(TOKEN_KEY);
    if (token) {
      this.activateSession(await openSession(token, this.device.fileStorage));
    } else {
      this.setState({ status: 'signedOut', hasExpired: false });
    }
    await this.revokeSignedOutToken();
  }

  async signIn({ token, user }: SignInResult): Promise<void> {
    if ((await readUserValue(OWNER_KEY)) !== user.id) {
      await this.eraseUserData();
      await writeUserValue(OWNER_KEY, user.id);
    }
    await this.device.secureStorage.writeSecret(TOKEN_KEY, token);
    const session = await openSession(token, this.device.fileStorage);
    session.queryClient.setQueryData(getAccountQueryKey(), user);
    this.activateSession(session);
  }

  /** Works offline too: the server is then told when the connection is back. */
  async signOut(): Promise<void> {
    if (this.state.status !== 'signedIn') {
      return;
    }
    this.closeSession();
    await this.device.secureStorage.writeSecret(SIGNED_OUT_TOKEN_KEY, this.state.session.token);
    await this.device.secureStorage.deleteSecret(TOKEN_KEY);
    await this.eraseUserData();
    this.setState({ status: 'signedOut', hasExpired: false });
    void this.revokeSignedOutToken();
  }

  /** Follows a deletion, which has already ended the session on the server. */
  async eraseDeletedAccount(): Promise<void> {
    this.closeSession();
    await this.device.secureStorage.deleteSecret(TOKEN_KEY);
    await this.eraseUserData();
    this.setState({ status: 'signedOut', hasExpired: false, isAccountDeleted: true });
  }

  async revokeSignedOutToken(): Promise<void> {
    const token = await this.readToken(SIGNED_OUT_TOKEN_KEY);
    if (!token) {
      return;
    }
    const isRevoked = await endSession({ auth: token }).then(
      () => true,
      (error) => getErrorBody(error)?.code === 'unauthenticated',
    );
    if (isRevoked) {
      await this.device.secureStorage.deleteSecret(SIGNED_OUT_TOKEN_KEY);
    }
  }

  /** Stops the session's activity and leaves its stored data as it is. */
  closeSession(): void {
    this.removeRejectionListener?.();
    if (this.state.status === 'signedIn') {
      this.state.session.close();
    }
  }

  /** A keystore that cannot be read leads to sign-in, and not to a splash screen that never ends. */
  private readToken(key: string): Promise<string | null> {
    return this.device.secureStorage.readSecret(key).catch(() => null);
  }

  private activateSession(session: Session): void {
    this.removeRejectionListener = addTokenRejectionListener(
      session.token,
      ({ isAccountDeleted }) =>
        void (isAccountDeleted ? this.eraseDeletedAccount() : this.expireSession()),
    );
    this.setState({ status: 'signedIn', session });
  }

  /** Keeps the queues: the user did not sign out, and they are sent if the same user signs in. */
  private async expireSession(): Promise<void> {
    this.closeSession();
    await this.device.secureStorage.deleteSecret(TOKEN_KEY);
    await this.device.location.stopUpdates();
    await QueryPersister.clearStorage();
    this.setState({ status: 'signedOut', hasExpired: true });
  }

  private async eraseUserData(): Promise<void> {
    await deleteUserValues(await listUserKeys());
    await this.device.fileStorage.deleteAllFiles();
    await this.device.location.stopUpdates();
    await this.device.push.dismissNotifications();
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
