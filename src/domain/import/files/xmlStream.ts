import { TextDecoder } from '@exodus/bytes/encoding.js';
import { Parser } from 'saxen';

import { ImportError } from '../errors';
import type { ProgressCallback } from './progress';
import { type ByteSource, streamZipEntry, type ZipEntry } from './zipReader';

const MAX_XML_SIZE_BYTES = 64 * 1024 * 1024;
/** saxen scans an incomplete tag or text again with each chunk, so its length is bounded. */
const MAX_TOKEN_SIZE_BYTES = 1024 * 1024;
/** Deeper than any workbook or statement. saxen keeps the open elements on a stack. */
const MAX_DEPTH = 64;
const TEXT_CHUNK_LENGTH = 16 * 1024;

/** Names come without their namespace prefix. */
export interface XmlListener {
  onOpen(name: string, getAttribute: (name: string) => string | undefined): void;
  onClose?(name: string): void;
  onText?(text: string): void;
  /** Asked after each chunk. */
  isDone?(): boolean;
}

/** Both methods throw `ImportError`. */
function createXmlWriter(listener: XmlListener): { write(chunk: string): void; end(): void } {
  let tokenSizeBytes = 0;
  const openNames: string[] = [];
  let getAttributes = (): Record<string, string> => ({});
  let decodeEntities = (text: string): string => text;

  function getAttribute(name: string): string | undefined {
    const value = getAttributes()[name];
    return value && decodeEntities(value);
  }

  const parser = new Parser()
    .on('openTag', (prefixedName, getTagAttributes, decode) => {
      tokenSizeBytes = 0;
      getAttributes = getTagAttributes;
      decodeEntities = decode;
      const name = prefixedName.slice(prefixedName.indexOf(':') + 1);
      if (openNames.push(name) > MAX_DEPTH) throw new ImportError('damagedFile');
      listener.onOpen(name, getAttribute);
    })
    .on('closeTag', () => {
      const name = openNames.pop() ?? '';
      listener.onClose?.(name);
    })
    .on('text', (text, decode) => listener.onText?.(decode(text)))
    .on('cdata', (text) => listener.onText?.(text))
    .on('error', (cause) => {
      throw new ImportError('damagedFile', {}, { cause });
    });

  function write(chunk: string): void {
    if (tokenSizeBytes > MAX_TOKEN_SIZE_BYTES) throw new ImportError('contentTooLarge');
    tokenSizeBytes += chunk.length;
    parser.write(chunk);
  }

  return { write, end: () => parser.end() };
}

/** Parses an XML entry of a ZIP as a stream. Rejects with `ImportError`. */
export async function streamXmlEntry(
  source: ByteSource,
  entry: ZipEntry,
  listener: XmlListener,
  onProgress?: ProgressCallback,
): Promise<void> {
  if (entry.sizeBytes > MAX_XML_SIZE_BYTES) throw new ImportError('contentTooLarge');
  const decoder = new TextDecoder();
  const writer = createXmlWriter(listener);
  await streamZipEntry(source, entry, async (chunk, fraction) => {
    writer.write(decoder.decode(chunk, { stream: true }));
    await onProgress?.(fraction);
    return listener.isDone?.() ? 'stop' : undefined;
  });
  if (!listener.isDone?.()) writer.end();
}

/** Parses XML text in chunks. Rejects with `ImportError`. */
export async function streamXmlText(text: string, listener: XmlListener, onProgress: ProgressCallback): Promise<void> {
  const writer = createXmlWriter(listener);
  for (let offset = 0; offset < text.length; offset += TEXT_CHUNK_LENGTH) {
    await onProgress(offset / text.length);
    writer.write(text.slice(offset, offset + TEXT_CHUNK_LENGTH));
  }
  writer.end();
}
