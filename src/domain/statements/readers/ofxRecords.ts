import { decode as decodeEntities } from 'html-entities';

import { ImportError } from '@/domain/import/errors';
import type { ProgressCallback } from '@/domain/import/files/progress';

import { createMarkupCollector, type MarkupEntry } from './markupRecords';
import type { StatementSource } from './types';

const TAGS_PER_CALLBACK = 500;

function toEntry(fields: Map<string, string>, currency: string): MarkupEntry {
  const getText = (name: string): string => decodeEntities(fields.get(name) ?? '', { level: 'xml' });
  const name = getText('NAME');
  return {
    dateText: getText('DTPOSTED').replace(/^(\d{4})(\d\d)(\d\d).*/, '$1-$2-$3'),
    amountText: getText('TRNAMT'),
    currency,
    direction: null,
    descriptor: name || getText('MEMO'),
    details: name ? getText('MEMO') : '',
    typeText: getText('TRNTYPE'),
  };
}

/** Reads OFX 1 and 2. Version 1 is SGML that does not close its leaf elements, which XML parsers refuse. */
export async function readOfxRecords(text: string, onProgress: ProgressCallback): Promise<StatementSource[]> {
  const collector = createMarkupCollector();
  const tagPattern = /<(\/?[\w.]{1,40})>([^<]*)/g;
  const statementFields = new Map<string, string>();
  let transactionFields: Map<string, string> | null = null;
  let isComplete = false;

  for (let match = tagPattern.exec(text), tagCount = 1; match; match = tagPattern.exec(text), tagCount += 1) {
    const name = match[1]!.toUpperCase();
    if (transactionFields && (name === '/STMTTRN' || name === 'STMTTRN' || name === '/BANKTRANLIST')) {
      const entry = toEntry(transactionFields, statementFields.get('CURDEF') ?? '');
      collector.addEntry(statementFields.get('ACCTID') ?? '', entry);
      transactionFields = null;
    }
    if (name === 'STMTTRN') transactionFields = new Map();
    else if (name === '/OFX') isComplete = true;
    else (transactionFields ?? statementFields).set(name, match[2]!.trim());
    if (tagCount % TAGS_PER_CALLBACK === 0) await onProgress(match.index / text.length);
  }
  if (!isComplete) throw new ImportError('damagedFile');
  return collector.listSources();
}
