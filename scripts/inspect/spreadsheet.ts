import { randomUUID } from 'node:crypto';

import { matchColumns } from '@/domain/import/columnMapping';
import { createByteSource } from '@/domain/import/files/zipReader';
import { readSourceContents } from '@/domain/import/importSource';
import { analyzeTable } from '@/domain/import/questions';
import { convertRows } from '@/domain/import/rowConversion';
import type { ImportTable } from '@/domain/import/types';
import type { IsoDate } from '@/domain/item';

import { addFirstAnswer } from './firstAnswers';
import type { Inspector } from './types';

function inspectTable(table: ImportTable, today: IsoDate) {
  const mapping = matchColumns(table);
  const { conventions, questions } = analyzeTable(table, mapping, today);
  const answers = questions.reduce(addFirstAnswer, conventions);
  const { entries, problems } = convertRows(table, mapping, answers, { today, createId: randomUUID });
  return { items: entries.map(({ fields }) => fields), questions, problems };
}

export const inspectSpreadsheet: Inspector = async (bytes, today) => {
  const source = createByteSource(bytes);
  let contents = await readSourceContents(source);
  const options = contents[0]?.type === 'unknownEncoding' ? contents[0].previews : [];
  if (options[0]) contents = await readSourceContents(source, { encoding: options[0].encoding });

  const results = contents.map((content) => {
    if (content.type === 'table') return inspectTable(content.table, today);
    if (content.type !== 'archive') throw new Error('FILE is a bank statement; use the mode statement');
    return { items: content.archive.entries.map(({ fields }) => fields), questions: [], problems: [] };
  });
  return {
    items: results.flatMap(({ items }) => items),
    questions: [
      ...(options[0] ? [{ type: 'encoding', options }] : []),
      ...results.flatMap(({ questions }) => questions),
    ],
    problems: results.flatMap(({ problems }) => problems),
  };
};
