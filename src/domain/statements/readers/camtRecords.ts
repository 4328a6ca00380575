import type { ProgressCallback } from '@/domain/import/files/progress';
import { streamXmlText } from '@/domain/import/files/xmlStream';

import { createMarkupCollector, type MarkupEntry } from './markupRecords';
import type { StatementSource } from './types';

/** Text by its path below `Ntry` or `TxDtls`, such as `BookgDt/Dt`. A repeated element's texts are joined. */
type Fields = Map<string, string>;

const AMOUNT_PATHS = ['Amt', 'AmtDtls/TxAmt/Amt'];
const DATE_PATHS = ['BookgDt/Dt', 'BookgDt/DtTm', 'ValDt/Dt', 'ValDt/DtTm'];
const TYPE_PATHS = ['BkTxCd/Domn/Fmly/Cd', 'BkTxCd/Domn/Fmly/SubFmlyCd', 'AddtlNtryInf'];
const ISO_DATE_LENGTH = 10;

function getFirst(fields: Fields, paths: string[]): string {
  return paths.map((path) => fields.get(path)).find(Boolean) ?? '';
}

function toEntry(entry: Fields, transaction: Fields, amountFields: Fields): MarkupEntry {
  const isDebit = (amountFields.get('CdtDbtInd') ?? entry.get('CdtDbtInd')) === 'DBIT';
  const party = isDebit ? 'Cdtr' : 'Dbtr';
  const name = getFirst(transaction, [`RltdPties/${party}/Nm`, `RltdPties/${party}/Pty/Nm`]);
  const purpose = getFirst(transaction, ['RmtInf/Ustrd', 'AddtlTxInf']);
  const types = [...TYPE_PATHS.map((path) => entry.get(path)), transaction.has('Refs/MndtId') && 'mandate'];
  return {
    dateText: getFirst(entry, DATE_PATHS).slice(0, ISO_DATE_LENGTH),
    amountText: getFirst(amountFields, AMOUNT_PATHS),
    currency: getFirst(
      amountFields,
      AMOUNT_PATHS.map((path) => `${path}@Ccy`),
    ),
    direction: isDebit ? 'out' : 'in',
    descriptor: name || purpose || (entry.get('AddtlNtryInf') ?? ''),
    details: name ? purpose : '',
    typeText: types.filter(Boolean).join(' '),
  };
}

/** A batch entry gives one result per transaction, if each has its own amount. */
function listEntries(entry: Fields, transactions: Fields[]): MarkupEntry[] {
  if (getFirst(entry, ['Sts', 'Sts/Cd']) === 'PDNG') return [];
  const isBatch = transactions.length > 1 && transactions.every((fields) => getFirst(fields, AMOUNT_PATHS));
  if (isBatch) return transactions.map((transaction) => toEntry(entry, transaction, transaction));
  return [toEntry(entry, transactions[0] ?? new Map(), entry)];
}

/** Reads CAMT.053, and CAMT.052 and .054, whose entries are the same. */
export async function readCamtRecords(text: string, onProgress: ProgressCallback): Promise<StatementSource[]> {
  const collector = createMarkupCollector();
  const paths: string[] = [];
  let accountKey = '';
  let entry: Fields | null = null;
  let transactions: Fields[] = [];
  let fields: Fields | null = null;

  function onOpen(name: string, getAttribute: (name: string) => string | undefined): void {
    const parentPath = paths.at(-1);
    const isRoot = name === 'Ntry' || name === 'TxDtls';
    const path = isRoot ? '' : parentPath ? `${parentPath}/${name}` : name;
    paths.push(path);
    if (isRoot) fields = new Map();
    if (name === 'Ntry') [entry, transactions] = [fields, []];
    else if (name === 'TxDtls' && fields) transactions.push(fields);
    else if (name === 'Amt') fields?.set(`${path}@Ccy`, getAttribute('Ccy') ?? '');
  }

  function onText(rawText: string): void {
    const value = rawText.trim();
    if (value === '') return;
    const path = paths.at(-1) ?? '';
    if (fields) fields.set(path, fields.has(path) ? `${fields.get(path)} ${value}` : value);
    else if (/\/Acct\/Id\/(IBAN|Othr\/Id)$/.test(path)) accountKey = value;
  }

  function onClose(name: string): void {
    paths.pop();
    if (name === 'TxDtls') fields = entry;
    if (name !== 'Ntry' || !entry) return;
    for (const result of listEntries(entry, transactions)) collector.addEntry(accountKey, result);
    entry = fields = null;
  }

  await streamXmlText(text, { onOpen, onText, onClose }, onProgress);
  return collector.listSources();
}
