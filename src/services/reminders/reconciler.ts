import type { Database } from '@/database/database';
import { type PlanInput, planNotifications } from '@/domain/reminders/plan';
import {
  getNotificationId,
  getRecordChanges,
  isAwaitingDelivery,
  listNewlySentRecords,
  listPrematureKeys,
} from '@/domain/reminders/records';
import { listSilencedItemIds } from '@/domain/reminders/responsibility';
import type { PlannedNotification, Snooze } from '@/domain/reminders/types';
import type { Localizer } from '@/i18n/localizer';
import type { NotificationPermission } from '@/platform/notifications/types';
import type { Platform } from '@/platform/types';

import type { FamilyService } from '../family/familyService';
import type { ItemService } from '../items/types';
import type { SettingsService } from '../settings/settingsService';
import type { JsonStore } from '../storage/jsonStore';
import type { TodayService } from '../today/todayService';
import { loadDeliveryHashes, saveDeliveryHashes } from './deliveryHashes';
import { type DeliveryRecord, loadDeliveryRecord } from './deliveryRecord';
import { buildNotificationConfiguration } from './notificationContent';
import { createNotificationScheduler } from './notificationScheduler';

export interface Reconciliation {
  permission: NotificationPermission;
  planInput: PlanInput;
  /** The app shows the plan even without permission. */
  plan: PlannedNotification[];
  /** False when the system refused a request. */
  isComplete: boolean;
}

/** Keeps the system's pending requests and the delivery record equal to the plan. Calls must not overlap. */
export interface Reconciler {
  reconcile(): Promise<Reconciliation>;
  saveSnooze(snooze: Snooze): Promise<void>;
  /** Cancels every request, and keeps only the record of what was sent. */
  cancelAll(): Promise<void>;
}

export interface ReconcilerDependencies {
  userId: string;
  platform: Pick<Platform, 'notifications' | 'clock' | 'logger'>;
  jsonStore: Pick<JsonStore, 'read' | 'write'>;
  family: Pick<FamilyService, 'store'>;
  database: Database;
  items: Pick<ItemService, 'listItems'>;
  settings: Pick<SettingsService, 'store'>;
  today: Pick<TodayService, 'store'>;
}

export function createReconciler(dependencies: ReconcilerDependencies): Reconciler {
  const { userId, platform, jsonStore, database, items, family, settings, today } = dependencies;
  const { notifications, clock } = platform;
  const scheduler = createNotificationScheduler(platform);
  let deliveryHashes: Set<number> | null = null;
  let loadedRecord: DeliveryRecord | null = null;
  let configuredLocalizer: Localizer | null = null;

  async function getDeliveryRecord(): Promise<DeliveryRecord> {
    if (loadedRecord === null) {
      loadedRecord = await loadDeliveryRecord(database);
      await loadedRecord.deleteObsolete(await items.listItems(), today.store.getState().today);
    }
    return loadedRecord;
  }

  async function recordDeliveries(pendingIds: ReadonlySet<string>, now: number): Promise<void> {
    const { records, saveChanges } = await getDeliveryRecord();
    await saveChanges({ savedRecords: listNewlySentRecords(records, pendingIds, now), removedKeys: [] });
  }

  return {
    async reconcile() {
      const { notifyHour, mutedItemIds, followedItemIds, localizer } = settings.store.getState();
      const { group } = family.store.getState();
      deliveryHashes ??= await loadDeliveryHashes(jsonStore);
      if (localizer !== configuredLocalizer) await notifications.configure(buildNotificationConfiguration(localizer));
      configuredLocalizer = localizer;

      const deliveryRecord = await getDeliveryRecord();
      const permission = await notifications.getPermission();
      const isGranted = permission === 'granted';
      const currentItems = await items.listItems();
      // In this order, a request that fires between the two reads counts as awaiting delivery, not as missing.
      const pendingIds = new Set(await notifications.listPendingIds());
      const now = clock.getTime();
      await deliveryRecord.saveChanges({
        savedRecords: [],
        removedKeys: listPrematureKeys(deliveryRecord.records, now),
      });
      // The system does not say when permission was revoked, so a passed request counts as not shown.
      if (isGranted) await recordDeliveries(pendingIds, now);
      // The scheduler would cancel a request that the system is about to deliver, since it has left the plan.
      deliveryRecord.records.forEach((record) => {
        if (isAwaitingDelivery(record, now)) pendingIds.delete(getNotificationId(record.fireAt));
      });

      const planInput: PlanInput = {
        items: currentItems,
        notifyHour,
        silencedItemIds: listSilencedItemIds(currentItems, { userId, group }, { mutedItemIds, followedItemIds }),
        deliveryHashes,
        records: deliveryRecord.records,
        snoozes: deliveryRecord.listSnoozes(),
        now,
        timeZone: clock.getTimeZone(),
      };
      const plan = planNotifications(planInput);
      const requested = isGranted ? plan : [];
      // The record follows the system: if the app is killed in between, a reminder is repeated instead of lost.
      const scheduled = await scheduler.applyPlan(requested, pendingIds, localizer);
      await deliveryRecord.saveChanges(getRecordChanges(deliveryRecord.records, scheduled, now));
      return { permission, planInput, plan, isComplete: scheduled.length === requested.length };
    },
    saveSnooze: async (snooze) => (await getDeliveryRecord()).saveSnooze(snooze),
    async cancelAll() {
      const pendingIds = new Set(await notifications.listPendingIds());
      await notifications.clearAll();
      await recordDeliveries(pendingIds, clock.getTime());
      const { records, saveChanges } = await getDeliveryRecord();
      const removedKeys = [...records.values()].filter((record) => !record.sent).map((record) => record.key);
      await saveDeliveryHashes(jsonStore, records);
      await saveChanges({ savedRecords: [], removedKeys });
    },
  };
}
