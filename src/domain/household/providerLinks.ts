// Any family member can write these fields, so each function builds its own scheme and returns null for other text.
import { resolveService } from '../catalogue/catalogue';
import type { ItemFields } from '../item';

/** An optional web scheme, a host with a dot and without credentials, then a port, path, query or fragment. */
const WEBSITE_PATTERN = /^(https?:\/\/)?([^\s/:@?#\\.]+(?:\.[^\s/:@?#\\.]+)+(?::\d+)?(?:[/?#]\S*)?)$/i;
const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;]+\.[^\s@,;]+$/;
const PHONE_PATTERN = /^\+?\d{3,}$/;

export function getWebsiteUrl(text: string): string | null {
  const [, scheme = 'https://', address] = WEBSITE_PATTERN.exec(text.trim()) ?? [];
  return address === undefined ? null : `${scheme.toLowerCase()}${address}`;
}

/** Leaves out the scheme that `getWebsiteUrl` assumes. */
export function shortenWebsite(text: string): string {
  return text.replace(/^https:\/\//, '');
}

/** Returns the item's website, else the catalogue's. */
export function getProviderWebsite(item: ItemFields): string | null {
  return item.providerWebsite ?? resolveService(item)?.website ?? null;
}

export function getPhoneUrl(text: string): string | null {
  // In "+49 (0)30", the trunk prefix is not dialled.
  const number = text
    .normalize('NFKC')
    .replace(/^(\s*\+\d+)\s*\(0\)/, '$1')
    .replace(/[\s().\-–/]/g, '');
  return PHONE_PATTERN.test(number) ? `tel:${number}` : null;
}

/** RFC 6068 requires CRLF in the body, and percent-encoding keeps `?` and `&` in any value from adding a header. */
export function getMailUrl(text: string, message?: { subject: string; body: string }): string | null {
  const address = text.trim();
  if (!EMAIL_PATTERN.test(address)) return null;
  const url = `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
  if (!message) return url;
  const body = message.body.replace(/\r?\n/g, '\r\n');
  return `${url}?subject=${encodeURIComponent(message.subject.replace(/\s+/g, ' '))}&body=${encodeURIComponent(body)}`;
}
