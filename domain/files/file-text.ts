import { toByteArray } from 'base64-js';

import { MAX_CODE_LENGTH, MAX_EDITABLE_FILE_BYTES } from '@/constants/limits';
import type { FileContent } from '@/types/python';

const BYTE_ORDER_MARK = '\uFEFF';
/** 48 KB as base64. Hermes decodes in JavaScript, so a large file is never decoded whole. */
const PAGE_LENGTH = 65_536;

export type ReadOnlyReason = 'too_long' | 'not_utf8' | 'utf16' | 'binary';

export interface EditableText {
  /** Without a byte-order mark, and with "\n" line endings. */
  text: string;
  hasByteOrderMark: boolean;
  lineEnding: string;
}

export interface Page<Value> {
  value: Value;
  isLast: boolean;
}

export function countBytes(content: FileContent): number {
  if (typeof content === 'string') return new TextEncoder().encode(content).length;
  const paddingLength = content.base64.slice(-2).split('=').length - 1;
  return (content.base64.length / 4) * 3 - paddingLength;
}

function parseText(rawText: string): EditableText | 'too_long' {
  const hasByteOrderMark = rawText.startsWith(BYTE_ORDER_MARK);
  const body = hasByteOrderMark ? rawText.slice(1) : rawText;
  const lineEnding = body.includes('\r\n') ? '\r\n' : '\n';
  const text = body.includes('\r') ? body.replace(/\r\n?/g, '\n') : body;
  return text.length > MAX_CODE_LENGTH ? 'too_long' : { text, hasByteOrderMark, lineEnding };
}

/** The text for an editor, or why there is none. A large file is judged by its first page. */
export function readEditableText(content: FileContent): EditableText | ReadOnlyReason {
  if (typeof content === 'string') return parseText(content);

  const isLarge = countBytes(content) > MAX_EDITABLE_FILE_BYTES;
  const bytes = toByteArray(isLarge ? content.base64.slice(0, PAGE_LENGTH) : content.base64);
  if ((bytes[0] === 0xff && bytes[1] === 0xfe) || (bytes[0] === 0xfe && bytes[1] === 0xff)) {
    return 'utf16';
  }
  if (bytes.includes(0)) return 'binary';
  try {
    const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
    const rawText = decoder.decode(bytes, { stream: isLarge });
    return isLarge ? 'too_long' : parseText(rawText);
  } catch {
    return 'not_utf8';
  }
}

/** The inverse of `readEditableText`, so that typing does not change how a program must read. */
export function serializeText({ text, hasByteOrderMark, lineEnding }: EditableText): string {
  const body = lineEnding === '\n' ? text : text.replace(/\r?\n/g, lineEnding);
  return hasByteOrderMark ? BYTE_ORDER_MARK + body : body;
}

/** Yields at least one page, without the byte-order mark. Invalid bytes become U+FFFD. */
export function* decodePages(content: FileContent): Generator<Page<string>> {
  if (typeof content === 'string') {
    yield { value: content.replace(/^\uFEFF/, ''), isLast: true };
    return;
  }
  const decoder = new TextDecoder();
  for (let offset = 0, isLast = false; !isLast; offset += PAGE_LENGTH) {
    isLast = offset + PAGE_LENGTH >= content.base64.length;
    const bytes = toByteArray(content.base64.slice(offset, offset + PAGE_LENGTH));
    yield { value: decoder.decode(bytes, { stream: !isLast }), isLast };
  }
}
