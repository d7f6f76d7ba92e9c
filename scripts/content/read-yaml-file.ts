import fs from 'node:fs';

import get from 'lodash/get';
import { parse } from 'yaml';
import type { z } from 'zod';

import type { ContentIssue } from './content-issue';

const ITEM_NAMES: Record<string, string> = { steps: 'step', cards: 'card', items: 'item' };

/** Replaces the index of a step or card with its id: `steps.3.hints` → `step "restock", hints`. */
function formatFieldPath(document: unknown, fieldPath: PropertyKey[]): string {
  const itemName = ITEM_NAMES[String(fieldPath[0])];
  const itemId: unknown = get(document, [...fieldPath.slice(0, 2), 'id']);
  if (itemName === undefined || typeof itemId !== 'string') return fieldPath.join('.');
  return [`${itemName} "${itemId}"`, fieldPath.slice(2).join('.')].filter(Boolean).join(', ');
}

export interface ReadResult<Value> {
  values: Value[];
  issues: ContentIssue[];
}

export function mergeReadResults<Value>(results: ReadResult<Value>[]): ReadResult<Value> {
  return {
    values: results.flatMap((result) => result.values),
    issues: results.flatMap((result) => result.issues),
  };
}

/** Returns the file's one value, or no value and the issues that prevent reading it. */
export function readYamlFile<Value extends { id: string }>(
  filePath: string,
  schema: z.ZodType<Value>,
  expectedId: string,
): ReadResult<Value & { filePath: string }> {
  function createFailure(message: string): ReadResult<never> {
    return { values: [], issues: [{ filePath, message }] };
  }

  if (!fs.existsSync(filePath)) return createFailure('File does not exist');

  let document: unknown;
  try {
    document = parse(fs.readFileSync(filePath, 'utf8'));
  } catch (error) {
    return createFailure(String(error));
  }

  const result = schema.safeParse(document);
  if (!result.success) {
    const issues = result.error.issues.map(({ path, message }) => ({
      filePath,
      location: formatFieldPath(document, path),
      message,
    }));
    return { values: [], issues };
  }
  if (result.data.id !== expectedId) {
    return createFailure(`id is "${result.data.id}", but the file path requires "${expectedId}"`);
  }
  return { values: [{ ...result.data, filePath }], issues: [] };
}
