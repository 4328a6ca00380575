import { type Database, openDatabase } from '@/database/database';

import { type AccountService, createAccountService } from '../account/accountService';
import { createAttachmentService } from '../attachments/createAttachmentService';
import type { AttachmentService } from '../attachments/types';
import { createBackgroundTaskRegistration } from '../background/backgroundTaskRegistration';
import { createExportService, type ExportService } from '../export/exportService';
import { createFamilyService, type FamilyService } from '../family/familyService';
import { createImportService, type ImportService } from '../import/importService';
import { createItemPreload } from '../items/itemPreload';
import { createItemService } from '../items/itemService';
import type { ItemService } from '../items/types';
import { createNotificationService } from '../notifications/notificationService';
import { createReminderService, type ReminderService } from '../reminders/reminderService';
import { createScanService, type ScanService } from '../scans/createScanService';
import { createServerReminderService, type ServerReminderService } from '../serverReminders/serverReminderService';
import { createSettingsSync } from '../settings/settingsSync';
import type { SharedServices } from '../sharedServices';
import { createStatementService, type StatementService } from '../statements/statementService';
import { createLocalSyncEngine } from '../sync/localSyncEngine';
import { createSyncEngine } from '../sync/syncEngine';
import type { SyncEngine } from '../sync/types';
import { LOCAL_USER_ID } from './localProfile';
import { createProfileMoveService, type ProfileMoveService } from './profileMove';
import { createUserSession, type UserSession } from './userSession';

/** The services that exist while a user is signed in. */
export interface UserServices {
  userId: string;
  /** False in the local profile. */
  hasAccount: boolean;
  database: Database;
  items: ItemService;
  sync: SyncEngine;
  family: FamilyService;
  reminders: ReminderService;
  serverReminders: ServerReminderService;
  attachments: AttachmentService;
  account: AccountService;
  profileMove: ProfileMoveService;
  scans: ScanService;
  importer: ImportService;
  exporter: ExportService;
  statements: StatementService;
}

/** Opens the user's database and builds their services, without starting them. */
export async function createUserServices(
  sharedServices: SharedServices,
  userId: string,
): Promise<UserSession<UserServices>> {
  const hasAccount = userId !== LOCAL_USER_ID;
  const database = await openDatabase({ ...sharedServices, userId, hasAccount });
  const common = { ...sharedServices, userId, hasAccount, database };

  const items = createItemService(common);
  const sync = (hasAccount ? createSyncEngine : createLocalSyncEngine)({ ...common, items });
  const family = createFamilyService({ ...common, sync });
  const reminders = createReminderService({ ...common, items, sync, family });
  const serverReminders = createServerReminderService({ ...common, items, sync });
  const notifications = createNotificationService({ ...common, items, sync, family });
  const attachments = createAttachmentService({ ...common, items, sync });
  const account = createAccountService({ ...common, items, sync, attachments });
  const settingsSync = createSettingsSync({ ...common, sync, account });
  const profileMove = createProfileMoveService({ ...common, items, attachments });
  const scans = createScanService(common);
  const importer = createImportService({ ...common, items, attachments });
  const exporter = createExportService({ ...common, items, attachments });
  const statements = createStatementService({ ...common, items });

  return createUserSession({
    services: {
      userId,
      hasAccount,
      database,
      items,
      sync,
      family,
      reminders,
      serverReminders,
      attachments,
      account,
      profileMove,
      scans,
      importer,
      exporter,
      statements,
    },
    // The sync engine starts after the services that add tasks to it. Reminders start last, so that their work
    // follows the first frame.
    sessionServices: [
      createItemPreload({ ...common, items }),
      settingsSync,
      family,
      serverReminders,
      notifications,
      createBackgroundTaskRegistration(common),
      attachments,
      profileMove,
      statements,
      sync,
      reminders,
    ],
    database,
  });
}
