import type { Database } from '@/database/database';

import type { ErasureScope, SessionService } from '../types';

/** One user's services with their combined life cycle. */
export interface UserSession<Services> {
  services: Services;
  start(): Promise<void>;
  /** Stops the services and closes the database. With a `scope`, also clears the user's data in between. */
  close(scope?: ErasureScope): Promise<void>;
}

interface Dependencies<Services> {
  services: Services;
  /** In start order. */
  sessionServices: SessionService[];
  database: Pick<Database, 'close' | 'erase'>;
}

/** Runs every step, so that one failure leaves no other service running, then throws the first failure. */
async function runAllSteps(steps: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const step of steps) await step().catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

export function createUserSession<Services>({
  services,
  sessionServices,
  database,
}: Dependencies<Services>): UserSession<Services> {
  const startedServices: SessionService[] = [];

  return {
    services,
    async start() {
      for (const service of sessionServices) {
        startedServices.push(service);
        await service.start();
      }
    },
    close: (scope) =>
      runAllSteps([
        ...[...startedServices].reverse().map((service) => () => service.stop()),
        ...(scope ? [...sessionServices].reverse().map((service) => () => service.clearData(scope)) : []),
        () => (scope === 'all' ? database.erase() : database.close()),
      ]),
  };
}
