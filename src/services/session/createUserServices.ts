import { type Database, openDatabase } from '@/database/database';

import { type AccountService, createAccountService } from '../account/accountService';
import { createAttachmentService } from '../attachments/createAttachmentService';
import type { AttachmentService } from '../attachments/types';
import { createExportService, type ExportService } from '../export/exportService';
import { createFamilyService, type FamilyService } from '../family/familyService';
import { createImportService, type ImportService } from '../import/importService';
import { createItemService } from '../items/itemService';
import type { ItemService } from '../items/types';
import { createReminderService, type ReminderService } from '../reminders/reminderService';
import { createScanService, type ScanService } from '../scans/createScanService';
import { createSettingsSync } from '../settings/settingsSync';
import type { SharedServices } from '../sharedServices';
import { createSyncEngine } from '../sync/syncEngine';
import type { SyncEngine } from '../sync/types';
import { LOCAL_USER_ID } from './localProfile';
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
  attachments: AttachmentService;
  account: AccountService;
  scans: ScanService;
  importer: ImportService;
  exporter: ExportService;
}

/** Opens the user's database and builds their services, without starting them. */
export async function createUserServices(
  sharedServices: SharedServices,
  userId: string,
): Promise<UserSession<UserServices>> {
  const database = await openDatabase({ ...sharedServices, userId });
  const hasAccount = userId !== LOCAL_USER_ID;
  const common = { ...sharedServices, userId, hasAccount, database };

  const items = createItemService(common);
  const sync = createSyncEngine({ ...common, items });
  const family = createFamilyService({ ...common, sync });
  const reminders = createReminderService({ ...common, items, sync, family });
  const attachments = createAttachmentService({ ...common, items, sync });
  const account = createAccountService({ ...common, sync, attachments });
  const settingsSync = createSettingsSync({ ...common, sync, account });
  const scans = createScanService(common);
  const importer = createImportService({ ...common, items, attachments });
  const exporter = createExportService({ ...common, items, attachments });

  return createUserSession({
    services: {
      userId,
      hasAccount,
      database,
      items,
      sync,
      family,
      reminders,
      attachments,
      account,
      scans,
      importer,
      exporter,
    },
    // The sync engine starts last and stops first, so that each of its runs includes every other service's task.
    sessionServices: [settingsSync, family, reminders, attachments, sync],
    database,
  });
}
