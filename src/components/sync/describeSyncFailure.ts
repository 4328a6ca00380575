import type { Translate } from '@/i18n/translator';

/** No response, or one from a proxy whose server is down. */
const UNREACHABLE_CODES = ['offline', 'server_error', 'service_unavailable'];

/** Describes a sync that failed although the phone has a connection. */
export function describeSyncFailure(errorCode: string, t: Translate): { title: string; message: string } {
  if (errorCode === 'update_required') {
    return { title: t('sync.failure.appOutdatedTitle'), message: t('sync.failure.appOutdated') };
  }
  if (errorCode === 'server_outdated') {
    return { title: t('sync.failure.serverOutdatedTitle'), message: t('sync.failure.serverOutdated') };
  }
  return {
    title: t(UNREACHABLE_CODES.includes(errorCode) ? 'sync.failure.unreachable' : 'sync.failure.title'),
    message: t(errorCode === 'storage_full' ? 'sync.failure.storageFull' : 'sync.failure.server'),
  };
}
