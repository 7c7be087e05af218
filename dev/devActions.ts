import { router } from 'expo-router';
import { createApiClient } from '@/api/client';
import type { EntityRecord, EntityType } from '@/database';
import { requestCode, verifyCode } from '@/features/auth/signIn';
import { openAccountDatabase } from '@/features/shell/accountDatabase';
import { createRandomId } from '@/domain/recordId';
import type { Services } from '@/services/services';
import { beginSession, endSession, useSessionStore, type Account } from '@/store/sessionStore';
import { useDevStore } from './devStore';
import { devClock } from './fakes/devClock';
import { setCameraPermission, showBarcode } from './fakes/fakeCamera';
import { listScheduledNotifications, tapNotification } from './fakes/fakeNotifications';
import type { HealthState } from './fakes/healthPresets';
import { SCENARIOS } from './scenarios';

/** What the dev menu does. The end-to-end tests call the same actions through `window.cumbreDev`. */
export class DevActions {
  readonly setDate = devClock.setDate;
  readonly advanceClock = devClock.advance;
  readonly setState = useDevStore.setState;
  readonly listScheduledNotifications = listScheduledNotifications;
  readonly tapNotification = tapNotification;
  readonly setCameraPermission = setCameraPermission;
  readonly showBarcode = showBarcode;

  constructor(private readonly services: Services) {}

  navigate(path: string): void {
    router.navigate(path);
  }

  /** Changes the health hub and returns the app to the foreground, which makes it import. */
  setHealth(state: Partial<HealthState>): void {
    useDevStore.setState(state);
    document.dispatchEvent(new Event('visibilitychange'));
  }

  getAccount(): Account | null {
    return useSessionStore.getState().account;
  }

  async countStoredRows(userId: string): Promise<number> {
    const database = await openAccountDatabase(this.services, userId);
    const rowsByEntityType = await database.runSyncTransaction((transaction) => transaction.listAllRecords());
    return Object.values(rowsByEntityType).flat().length;
  }

  async listRecords<Type extends EntityType>(entityType: Type): Promise<EntityRecord<Type>[]> {
    const account = this.getAccount();
    return account ? (await openAccountDatabase(this.services, account.userId)).listRecords(entityType) : [];
  }

  async signIn(email: string): Promise<void> {
    beginSession(await this.authenticate(email));
  }

  async loadScenario(id: string, options?: unknown): Promise<void> {
    const scenario = SCENARIOS.find((candidate) => candidate.id === id);
    if (!scenario) throw new Error(`no scenario has id ${id}`);
    const account = (scenario.isAddOn && this.getAccount()) || (await this.authenticate(createTestEmail()));
    const database = await openAccountDatabase(this.services, account.userId);
    await scenario.run({ database, clock: devClock }, options);
    beginSession(account);
  }

  /** Signs in with the code from the dev server's inbox. */
  private async authenticate(email: string): Promise<Account> {
    endSession();
    const api = createApiClient(this.services, endSession);
    await requestCode(api, { email });
    const { code } = await api.sendPublic<{ code: string }>({ url: '/dev/inbox', params: { email } });
    return verifyCode(api, this.services.tokenStorage, { email, code });
  }
}

function createTestEmail(): string {
  return `athlete-${createRandomId().slice(0, 8)}@example.com`;
}

declare global {
  interface Window {
    cumbreDev: DevActions;
  }
}
