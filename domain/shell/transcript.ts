import findLastIndex from 'lodash/findLastIndex';

import type { ConsoleRow } from '@/domain/console/screen-buffer';
import type { Drawing } from '@/domain/drawing/recorder';
import { MAIN_PATH } from '@/domain/files/file-paths';
import type { RunResult } from '@/types/python';

import { getPrompt } from './entry-syntax';

/** The driver's file name for a typed entry, followed by its index. */
const ENTRY_FILE_PREFIX = '<python-input-';

export type ShellNotice =
  | 'starting'
  | 'empty'
  | 'loading'
  | 'loaded'
  | 'exitIgnored'
  | 'stopped'
  | 'undone'
  | 'lost'
  | 'restarted'
  | 'unavailable';

/** A failed entry, with the source that holds the failing line. */
export interface ShellFailure {
  code: string;
  result: RunResult;
}

export type TranscriptItem =
  | { type: 'code'; prompt: string; text: string }
  | { type: 'output'; row: ConsoleRow }
  | { type: 'drawing'; drawing: Drawing }
  | ({ type: 'failure' } & ShellFailure)
  | { type: 'notice'; notice: ShellNotice };

export function createNoticeItem(notice: ShellNotice): TranscriptItem {
  return { type: 'notice', notice };
}

export function createCodeItems(code: string): TranscriptItem[] {
  return code.split('\n').map((text, index) => ({ type: 'code', prompt: getPrompt(index), text }));
}

/** The index of the first item that has to stay in view: a loss of variables, or an explanation. */
export function findOutcomeIndex(items: TranscriptItem[]): number {
  const lastItem = items[items.length - 1];
  if (lastItem?.type === 'notice' && lastItem.notice === 'lost') return items.length - 1;
  return (
    findLastIndex(items, (item) =>
      item.type === 'notice' ? item.notice === 'loading' : item.type !== 'failure',
    ) + 1
  );
}

/** The failing line can be in any earlier entry, in the loaded main.py or in one of its modules. */
export function locateFailure(
  result: RunResult,
  entryCode: string,
  programCode: string,
): ShellFailure {
  if (!result.error?.line) return { code: entryCode, result };
  const { module, ...error } = result.error;
  if (module?.path.startsWith(ENTRY_FILE_PREFIX)) {
    return { code: module.source, result: { ...result, error } };
  }
  const failedFile = module ?? { path: MAIN_PATH, source: programCode, mainLine: null };
  return {
    code: failedFile.source,
    result: { ...result, error: { ...error, module: failedFile } },
  };
}
