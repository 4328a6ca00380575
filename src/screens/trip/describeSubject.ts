import type { TripSubject } from '@/domain/planning/tripCheck';
import type { Translate } from '@/i18n/translator';

export function describeSubject(t: Translate, subject: TripSubject): string {
  return subject.name ?? t(`planning.trip.unnamed.${subject.type}`);
}
