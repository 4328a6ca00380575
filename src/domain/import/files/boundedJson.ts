import { ImportError, type ImportErrorCode } from '../errors';

/** Above 10,000 rows of 40 fields, and above an item whose maps are all full. */
const MAX_STRUCTURE_CHARACTER_COUNT = 500_000;

/** Each value follows one of these characters. Those inside strings count too, which errs on the safe side. */
function checkValueCount(text: string): void {
  let count = 0;
  for (const character of '{[,') {
    for (let index = text.indexOf(character); index !== -1; index = text.indexOf(character, index + 1)) {
      count += 1;
      if (count > MAX_STRUCTURE_CHARACTER_COUNT) throw new ImportError('contentTooLarge');
    }
  }
}

/** Parses JSON unless its values would take many times the memory of its text. Throws `ImportError`. */
export function parseBoundedJson(text: string, syntaxErrorCode: ImportErrorCode): unknown {
  if (text.length > MAX_STRUCTURE_CHARACTER_COUNT) checkValueCount(text);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ImportError(syntaxErrorCode, {}, { cause });
  }
}
