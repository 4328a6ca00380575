import type { CatalogueService } from '../types';
import australia from './australia.json';
import austria from './austria.json';
import canada from './canada.json';
import china from './china.json';
import czechia from './czechia.json';
import france from './france.json';
import germany from './germany.json';
import india from './india.json';
import mexico from './mexico.json';
import multinational from './multinational.json';
import poland from './poland.json';
import spain from './spain.json';
import switzerland from './switzerland.json';
import unitedKingdom from './unitedKingdom.json';
import unitedStates from './unitedStates.json';
import worldwide from './worldwide.json';

/** Within a tier, `rankServices` keeps this order. catalogue.test.ts checks the values that the cast assumes. */
export const SERVICES = [
  worldwide,
  multinational,
  australia,
  austria,
  canada,
  china,
  czechia,
  france,
  germany,
  india,
  mexico,
  poland,
  spain,
  switzerland,
  unitedKingdom,
  unitedStates,
].flat() as readonly CatalogueService[];
