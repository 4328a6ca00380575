import { ImportError } from '../errors';
import { parseBoundedJson } from './boundedJson';

const MAX_HEADER_LENGTH = 64 * 1024;
/** Above an item whose maps are all full. */
const MAX_ITEM_LENGTH = 8 * 1024 * 1024;
const MAX_ITEM_BRACKET_COUNT = 100_000;
const ITEMS_START_PATTERN = /"items"\s*:\s*\[/;
/** Skips to the next bracket outside a string, or to a string that the text so far does not complete. */
const SKIP_PATTERN = /[^"{}[\]]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"{}[\]]*)*/y;

export interface ManifestListener {
  /** Receives the members that precede `items`. */
  onHeader(header: unknown): void;
  onItem(item: unknown): void;
}

export interface ManifestSplitter {
  write(text: string): void;
  /** Throws `ImportError` when the text has ended inside `items`. */
  end(): void;
}

/** Parses a JSON object whose last member is the array `items` one element at a time, whatever its total size. */
export function createManifestSplitter({ onHeader, onItem }: ManifestListener): ManifestSplitter {
  let state: 'header' | 'items' | 'done' = 'header';
  /** The text from the end of the last complete element. */
  let buffer = '';
  let scanOffset = 0;
  let depth = 0;
  let bracketCount = 0;

  function readHeader(): void {
    const match = ITEMS_START_PATTERN.exec(buffer.slice(0, MAX_HEADER_LENGTH));
    if (!match && buffer.length > MAX_HEADER_LENGTH) throw new ImportError('unknownArchive');
    if (!match) return;
    onHeader(parseBoundedJson(`${buffer.slice(0, match.index)}"items":[]}`, 'unknownArchive'));
    buffer = buffer.slice(match.index + match[0].length);
    state = 'items';
  }

  function readItems(): void {
    let itemOffset = 0;
    while (state === 'items') {
      SKIP_PATTERN.lastIndex = scanOffset;
      SKIP_PATTERN.test(buffer);
      scanOffset = SKIP_PATTERN.lastIndex;
      const character = buffer[scanOffset];
      if (character === undefined || character === '"') break;
      scanOffset += 1;
      bracketCount += 1;
      depth += character === '{' || character === '[' ? 1 : -1;
      if (bracketCount > MAX_ITEM_BRACKET_COUNT) throw new ImportError('contentTooLarge');
      if (depth < 0) state = 'done';
      if (depth !== 0) continue;
      onItem(parseBoundedJson(buffer.slice(itemOffset, scanOffset).replace(/^\s*,/, ''), 'damagedFile'));
      itemOffset = scanOffset;
      bracketCount = 0;
    }
    buffer = buffer.slice(itemOffset);
    scanOffset -= itemOffset;
    if (buffer.length > MAX_ITEM_LENGTH) throw new ImportError('contentTooLarge');
  }

  return {
    write(text) {
      buffer += text;
      if (state === 'header') readHeader();
      if (state !== 'header') readItems();
    },
    end() {
      if (state !== 'done') throw new ImportError(state === 'header' ? 'unknownArchive' : 'damagedFile');
    },
  };
}
