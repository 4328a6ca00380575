import { useUserServices } from '@/context/ServicesContext';
import type { RecordContext } from '@/domain/chargePatches';

import { useToday } from '../useToday';

export function useRecordContext(): RecordContext {
  return { today: useToday(), userId: useUserServices().userId };
}
