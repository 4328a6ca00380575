export { expect } from '@playwright/test';

export { seedHousehold } from '../../dev/demo/household';
export { getDateFromToday } from '../../dev/server/relativeDates';
export type { Account, ItemSeed, Seeder } from '../../dev/server/seeder';
export { test } from './fixtures';
export type { Phone } from './phone';
export { scene } from './scene';
