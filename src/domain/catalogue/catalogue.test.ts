import { hex as getContrastRatio } from 'wcag-contrast';

import { BRAND_MARK_COLORS } from '@/theme/brandMarks';
import brandIconPaths from '@/theme/brandIconPaths.json';

import { CATEGORIES, CYCLES } from '../item';
import {
  findServiceByName,
  getService,
  getServiceFields,
  rankServices,
  resolveService,
  searchServices,
} from './catalogue';
import { SERVICES } from './data';
import { resolveMark } from './marks';
import { findServiceInText } from './textMatching';

const listNames = (services: readonly { name: string }[]): string[] => services.map(({ name }) => name);

describe('the data', () => {
  test('has at least 400 services with distinct ids', () => {
    expect(SERVICES.length).toBeGreaterThanOrEqual(400);
    expect(new Set(SERVICES.map(({ id }) => id)).size).toBe(SERVICES.length);
  });

  test('has only valid values', () => {
    const invalidServices = SERVICES.filter(
      (service) =>
        !CATEGORIES.includes(service.category) ||
        !CYCLES.includes(service.cycle) ||
        ![1, 2, 3].includes(service.tier) ||
        !/^[a-z0-9-]{1,80}$/.test(service.id) ||
        !/^https:\/\/[a-z0-9.-]+$/.test(service.website ?? 'https://none') ||
        service.statementPatterns.length === 0,
    );

    expect(listNames(invalidServices)).toEqual([]);
  });

  test('gives each name and alias to one service', () => {
    const names = SERVICES.flatMap((service) =>
      [service.name, ...service.aliases].filter((name) => findServiceByName(name) !== service),
    );

    expect(names).toEqual([]);
  });

  test('gives each statement pattern to one service', () => {
    const patterns = SERVICES.flatMap((service) =>
      service.statementPatterns.filter((pattern) => findServiceInText(pattern) !== service),
    );

    expect(patterns).toEqual([]);
  });

  test('draws every mark with a contrast of at least 3:1', () => {
    const faintServices = SERVICES.filter(
      ({ color, isLightColor }) =>
        getContrastRatio(color, isLightColor ? BRAND_MARK_COLORS.onLight : BRAND_MARK_COLORS.onDark) < 3,
    );

    expect(listNames(faintServices)).toEqual([]);
  });

  test('bundles exactly the icons that it names', () => {
    const icons = new Set(SERVICES.flatMap(({ icon }) => icon ?? []));

    expect(Object.keys(brandIconPaths)).toEqual([...icons].sort());
  });

  test.each(['GB', 'US', 'CZ', 'DE', 'FR', 'ES', 'PL', 'CN', 'IN'])('has at least 25 services of %s', (regionCode) => {
    expect(SERVICES.filter(({ countries }) => countries.includes(regionCode)).length).toBeGreaterThanOrEqual(25);
  });
});

describe('ranking', () => {
  test("puts the region's providers among the first", () => {
    expect(listNames(rankServices('CZ').slice(0, 12))).toEqual(expect.arrayContaining(['Netflix', 'O2', 'ČEZ']));
  });

  test('leaves out the providers of other regions', () => {
    expect(listNames(rankServices('CZ'))).not.toContain('British Gas');
  });

  test('lists worldwide services for an unknown region', () => {
    expect(listNames(rankServices(null).slice(0, 2))).toEqual(['Netflix', 'Spotify']);
  });

  test('starts with local services in China', () => {
    expect(rankServices('CN')[0].name).toBe('中国移动');
  });
});

describe('lookup by name', () => {
  test('ignores case, diacritics and spaces', () => {
    expect(findServiceByName(' cez  prodej')?.id).toBe('cez');
  });

  test("puts the region's service first among equal matches", () => {
    expect(searchServices('tel', 'MX', 1)[0].name).toBe('Telcel');
    expect(searchServices('tel', 'DE', 1)[0].name).toBe('Telekom');
  });

  test('lists a service once when several aliases match', () => {
    expect(listNames(searchServices('disney', 'GB', 5))).toEqual(['Disney+']);
  });

  test('returns null for an unknown id', () => {
    expect(getService('from-a-newer-catalogue')).toBeNull();
  });

  test('gives a vehicle insurer the vehicle kind', () => {
    expect(getServiceFields(getService('huk-coburg')!)).toMatchObject({ kind: 'vehicle', cycle: 'yearly' });
  });
});

describe('lookup in text', () => {
  test.each([
    ['NETFLIX.COM 866-579-7172 NL', 'netflix'],
    ['PAYPAL *SPOTIFY35314369001', 'spotify'],
    ['DISNEYPLUS HOOFDDORP', 'disney-plus'],
    ['Amazon Prime Video*2K4', 'prime-video'],
    ['MICROSOFT*XBOX MSBILL.INFO', 'xbox-game-pass'],
    ['E.ON Energie Deutschland', 'e-on'],
    ['支付宝-爱奇艺会员', 'iqiyi'],
  ])('finds the service of %s', (text, expectedId) => {
    expect(findServiceInText(text)?.id).toBe(expectedId);
  });

  test.each(['AMAZON MARKETPLACE', 'Free range eggs', 'Pekarna s.r.o. 2', 'GENERALITAT DE CATALUNYA', ''])(
    'finds no service in "%s"',
    (text) => {
      expect(findServiceInText(text)).toBeNull();
    },
  );
});

describe('marks', () => {
  test('an item without serviceId matches by a word of its name', () => {
    expect(resolveService({ name: 'Spotify family', category: 'streaming' })?.id).toBe('spotify');
  });

  test('a document does not match by name', () => {
    expect(resolveMark({ name: 'Vodafone router', category: 'warranty' })).toEqual({ type: 'category' });
  });

  test('an item of the category other gets its initial', () => {
    expect(resolveMark({ name: 'piano lessons', category: 'other' })).toEqual({
      type: 'monogram',
      service: null,
      letter: 'P',
    });
  });

  test('a service without an icon gets a monogram', () => {
    expect(resolveMark({ name: 'Car: Allianz', category: 'insurance' })).toMatchObject({
      type: 'monogram',
      letter: 'A',
    });
  });

  test.each([
    ['category', { type: 'category' }],
    ['monogram', { type: 'monogram', letter: 'N' }],
    ['spotify', { type: 'brand', icon: 'spotify' }],
    ['from-a-newer-catalogue', { type: 'brand', icon: 'netflix' }],
  ])('applies the choice %s', (mark, expectedMark) => {
    expect(resolveMark({ name: 'Netflix', category: 'streaming', mark })).toMatchObject(expectedMark);
  });
});
