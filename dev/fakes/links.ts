import { LinkError } from '@/platform/links/LinkError';
import type { Links } from '@/platform/links/types';

export interface FakeLinks extends Links {
  openedUrls: string[];
  /** Schemes that no installed app handles, such as `tel:` on a tablet. */
  unsupportedSchemes: string[];
}

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    openedUrls: [],
    unsupportedSchemes: [],
    async openUrl(url) {
      if (links.unsupportedSchemes.some((scheme) => url.startsWith(scheme))) throw new LinkError();
      links.openedUrls.push(url);
    },
  };
  return links;
}
