import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { MailMessage } from './mailbox';
import { listenOnLoopback, LOOPBACK_HOST } from './ports';

export interface MailSink {
  smtpPort: number;
  /** `GET <url>?to=<address>` lists an address's messages, so that other processes can read them. */
  url: string;
  stop(): void;
}

/** Starts an SMTP server that keeps every message in memory and delivers none. */
export async function startMailSink(onMessage?: (message: MailMessage) => void): Promise<MailSink> {
  const messages: MailMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        for (const { address } of session.envelope.rcptTo) {
          const message = { to: address.toLowerCase(), subject: mail.subject ?? '', text: mail.text ?? '' };
          messages.push(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  // A killed API process resets its connection, which would otherwise end this process too.
  smtpServer.on('error', (error) => console.warn(`SMTP sink: ${error.message}`));

  const httpServer = createServer((request, response) => {
    const address = new URL(request.url ?? '/', 'http://localhost').searchParams.get('to')?.toLowerCase();
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(messages.filter((message) => message.to === address)));
  });

  return {
    smtpPort: await listenOnLoopback(smtpServer.server),
    url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(httpServer)}`,
    stop() {
      smtpServer.close();
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
