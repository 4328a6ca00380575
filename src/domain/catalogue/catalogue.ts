import { getCategoryKind, type ItemFields } from '../item';
import { normalizeSearchText } from '../text';
import { SERVICES } from './data';
import { findServiceInText } from './textMatching';
import type { CatalogueService } from './types';

export type { CatalogueService } from './types';

export type ServiceFields = Pick<
  ItemFields,
  'name' | 'serviceId' | 'kind' | 'category' | 'cycle' | 'providerName' | 'providerWebsite'
>;

/** Most worldwide services are not sold in these regions. */
const REGIONS_WITHOUT_WORLDWIDE_SERVICES = ['CN'];

/** A name's key from one of its words on: "Planet Fitness" has planetfitness and fitness. */
interface SearchKey {
  key: string;
  isWholeName: boolean;
  service: CatalogueService;
}

let searchKeys: SearchKey[] | undefined;
let servicesById: Map<string, CatalogueService> | undefined;
let servicesByNameKey: Map<string, CatalogueService> | undefined;

function getNameKey(name: string): string {
  return normalizeSearchText(name).replace(/[\s.'’-]/g, '');
}

function listNames(service: CatalogueService): string[] {
  return [service.name, ...service.aliases];
}

/** Returns null for an `id` that only a newer catalogue has. */
export function getService(id: string | null): CatalogueService | null {
  servicesById ??= new Map(SERVICES.map((service) => [service.id, service]));
  return (id !== null && servicesById.get(id)) || null;
}

/** Matches a whole name or alias, ignoring case, diacritics, spaces and punctuation. */
export function findServiceByName(name: string): CatalogueService | null {
  servicesByNameKey ??= new Map(
    SERVICES.flatMap((service) => listNames(service).map((alias) => [getNameKey(alias), service])),
  );
  return servicesByNameKey.get(getNameKey(name)) ?? null;
}

/** Returns the service of `serviceId`, else the one that the item's name or provider mentions. */
export function resolveService(
  item: Pick<ItemFields, 'name' | 'category'> & Partial<Pick<ItemFields, 'serviceId' | 'providerName'>>,
): CatalogueService | null {
  if (item.serviceId) return getService(item.serviceId);
  // "Apple warranty" and "Allianz card" are documents first.
  if (getCategoryKind(item.category) === 'document') return null;
  return (
    findServiceByName(item.name) ??
    findServiceInText(item.name) ??
    (item.providerName ? findServiceByName(item.providerName) : null)
  );
}

function isSoldInRegion({ countries }: CatalogueService, regionCode: string | null): boolean {
  if (countries.length === 0) return !REGIONS_WITHOUT_WORLDWIDE_SERVICES.includes(regionCode ?? '');
  return countries.includes(regionCode ?? '');
}

/** Returns the services sold in `regionCode`, most common first. */
export function rankServices(regionCode: string | null): CatalogueService[] {
  return SERVICES.filter((service) => isSoldInRegion(service, regionCode)).sort(
    (left, right) => left.tier - right.tier,
  );
}

function listSearchKeys(service: CatalogueService): SearchKey[] {
  return listNames(service).flatMap((name) => {
    // Each Chinese character can start a word.
    const words = name.split(/[\s-]|(?=[\u4e00-\u9fff])/);
    return words.map((_, index) => ({
      key: getNameKey(words.slice(index).join('')),
      isWholeName: index === 0,
      service,
    }));
  });
}

/** Matches the start of any word, in every region. Services of `regionCode` come first, then whole names, then by tier. */
export function searchServices(text: string, regionCode: string | null, limit: number): CatalogueService[] {
  const queryKey = getNameKey(text);
  if (queryKey === '') return [];
  searchKeys ??= SERVICES.flatMap(listSearchKeys);
  const matches = searchKeys
    .filter(({ key }) => key.startsWith(queryKey))
    .sort(
      (left, right) =>
        Number(isSoldInRegion(right.service, regionCode)) - Number(isSoldInRegion(left.service, regionCode)) ||
        Number(right.isWholeName) - Number(left.isWholeName) ||
        left.service.tier - right.service.tier,
    );
  return [...new Set(matches.map(({ service }) => service))].slice(0, limit);
}

/** Returns what a new item takes from `service`. */
export function getServiceFields({ id, name, category, cycle, website }: CatalogueService): ServiceFields {
  const kind = getCategoryKind(category);
  return { name, serviceId: id, kind, category, cycle, providerName: name, providerWebsite: website };
}
