import type { Drawing } from '@/domain/drawing/recorder';
import type { RunResult } from '@/types/python';

import type { ConsoleTabId } from './console-tabs';

interface TabState {
  selectedTabId: ConsoleTabId;
  drawing: Drawing | null;
}

export function isDrawingLimit({ error }: RunResult): boolean {
  return error?.typeName === 'DrawingLimitError';
}

/** Opens the Drawing tab once, when there is first something to see. */
export function selectTabAfterDrawing(previous: TabState, drawing: Drawing): ConsoleTabId {
  return drawing.hasContent && !previous.drawing?.hasContent ? 'drawing' : previous.selectedTabId;
}

/** An error shows its explanation. A limit leaves the drawing in view. */
export function selectTabAfterResult(
  { selectedTabId, drawing }: TabState,
  result: RunResult,
): ConsoleTabId {
  if (!drawing) return selectedTabId;
  if (result.status === 'error' && !isDrawingLimit(result)) return 'output';
  const hasOnlyTurtles =
    result.status === 'completed' && !drawing.hasContent && result.stdout === '';
  return hasOnlyTurtles ? 'drawing' : selectedTabId;
}
