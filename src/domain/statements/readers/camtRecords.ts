import type { ProgressCallback } from '@/domain/import/files/progress';
import { streamXmlText } from '@/domain/import/files/xmlStream';

import { createMarkupCollector, type MarkupEntry } from './markupRecords';
import type { StatementSource } from './types';

/** Text by its path below `Ntry` or `TxDtls`, such as `BookgDt/Dt`. A repeated element's texts are joined. */
type Fields = Map<string, string>;

/** An element's path. A file repeats few paths very often, so each string is built and hashed once. */
interface PathNode {
  path: string;
  children: Map<string, PathNode>;
}

const AMOUNT_PATHS = ['Amt', 'AmtDtls/TxAmt/Amt'];
const CURRENCY_PATHS = AMOUNT_PATHS.map((path) => `${path}/@Ccy`);
const CREDITOR_PATHS = ['RltdPties/Cdtr/Nm', 'RltdPties/Cdtr/Pty/Nm'];
const DEBTOR_PATHS = ['RltdPties/Dbtr/Nm', 'RltdPties/Dbtr/Pty/Nm'];
const DATE_PATHS = ['BookgDt/Dt', 'BookgDt/DtTm', 'ValDt/Dt', 'ValDt/DtTm'];
const TYPE_PATHS = ['BkTxCd/Domn/Fmly/Cd', 'BkTxCd/Domn/Fmly/SubFmlyCd', 'AddtlNtryInf'];
const ISO_DATE_LENGTH = 10;

function getFirst(fields: Fields, paths: string[]): string {
  for (const path of paths) {
    const value = fields.get(path);
    if (value) return value;
  }
  return '';
}

function getChildNode(parent: PathNode, name: string): PathNode {
  const knownChild = parent.children.get(name);
  if (knownChild) return knownChild;
  const isRoot = name === 'Ntry' || name === 'TxDtls';
  const child = { path: isRoot ? '' : parent.path ? `${parent.path}/${name}` : name, children: new Map() };
  parent.children.set(name, child);
  return child;
}

function toEntry(entry: Fields, transaction: Fields, amountFields: Fields): MarkupEntry {
  const isDebit = (amountFields.get('CdtDbtInd') ?? entry.get('CdtDbtInd')) === 'DBIT';
  const name = getFirst(transaction, isDebit ? CREDITOR_PATHS : DEBTOR_PATHS);
  const purpose = getFirst(transaction, ['RmtInf/Ustrd', 'AddtlTxInf']);
  const types = [...TYPE_PATHS.map((path) => entry.get(path)), transaction.has('Refs/MndtId') && 'mandate'];
  return {
    dateText: getFirst(entry, DATE_PATHS).slice(0, ISO_DATE_LENGTH),
    amountText: getFirst(amountFields, AMOUNT_PATHS),
    currency: getFirst(amountFields, CURRENCY_PATHS),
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
  const parentNodes: PathNode[] = [];
  let node: PathNode = { path: '', children: new Map() };
  let accountKey = '';
  let entry: Fields | null = null;
  let transactions: Fields[] = [];
  let fields: Fields | null = null;

  function onOpen(name: string, getAttribute: (name: string) => string | undefined): void {
    parentNodes.push(node);
    node = getChildNode(node, name);
    if (node.path === '') fields = new Map();
    if (name === 'Ntry') [entry, transactions] = [fields, []];
    else if (name === 'TxDtls' && fields) transactions.push(fields);
    else if (name === 'Amt') fields?.set(getChildNode(node, '@Ccy').path, getAttribute('Ccy') ?? '');
  }

  function onText(rawText: string): void {
    const value = rawText.trim();
    if (value === '') return;
    const { path } = node;
    if (fields) fields.set(path, fields.has(path) ? `${fields.get(path)} ${value}` : value);
    else if (/\/Acct\/Id\/(IBAN|Othr\/Id)$/.test(path)) accountKey = value;
  }

  function onClose(name: string): void {
    node = parentNodes.pop() ?? node;
    if (name === 'TxDtls') fields = entry;
    if (name !== 'Ntry' || !entry) return;
    for (const result of listEntries(entry, transactions)) collector.addEntry(accountKey, result);
    entry = fields = null;
  }

  await streamXmlText(text, { onOpen, onText, onClose }, onProgress);
  return collector.listSources();
}
