import axios from 'axios';

import { waitUntil } from './waitUntil';

const CODE_PATTERN = /(?<!\d)\d{6}(?!\d)/;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailbox {
  /** Lists the messages received for `address`, oldest first. */
  listMessages(address: string): Promise<MailMessage[]>;
  /** Waits for the oldest 6-digit code sent to `address` that this mailbox has not returned yet. */
  readNextCode(address: string): Promise<string>;
}

/** Creates a reader for the SMTP sink at `mailSinkUrl`. */
export function createMailbox(mailSinkUrl: string): Mailbox {
  const readCodeCounts = new Map<string, number>();

  async function listMessages(address: string): Promise<MailMessage[]> {
    return (await axios.get<MailMessage[]>(mailSinkUrl, { params: { to: address }, proxy: false })).data;
  }

  async function readNextCode(address: string): Promise<string> {
    const codeIndex = readCodeCounts.get(address) ?? 0;
    const code = await waitUntil(`code ${codeIndex + 1} for ${address}`, async () => {
      const messages = await listMessages(address);
      return messages.flatMap((message) => message.text.match(CODE_PATTERN) ?? [])[codeIndex];
    });
    readCodeCounts.set(address, codeIndex + 1);
    return code;
  }

  return { listMessages, readNextCode };
}
