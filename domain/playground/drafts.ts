import mapValues from 'lodash/mapValues';
import xorBy from 'lodash/xorBy';

import { convertInputFiles, type FileFactory } from '@/domain/files/program-files';
import type { Draft, LearnerData, Program } from '@/types/learner';

import { DEFAULT_SNIPPET_TITLE } from './snippet-title';

export const PLAYGROUND_DRAFT_ID = 'playground';

export const BLANK_PROGRAM: Program = { title: DEFAULT_SNIPPET_TITLE, code: '' };

export function isBlankProgram({ code, files = [], argumentText }: Program): boolean {
  return code.trim() === '' && files.length === 0 && !argumentText;
}

/** Drops the fields of a snippet, draft or example that are not part of its program. */
export function extractProgram({ title, code, inputFiles, files, argumentText }: Program): Program {
  return { title, code, inputFiles, files, argumentText };
}

function setBaseline(
  draft: Omit<Draft, 'baselineCode'>,
  { code, files, argumentText }: Program,
): Draft {
  return { ...draft, baselineCode: code, baselineFiles: files, baselineArgumentText: argumentText };
}

export function createDraft(program: Program, snippetId: string | null = null): Draft {
  return setBaseline({ ...extractProgram(program), snippetId }, program);
}

/** The learner cannot have edited `inputFiles`, so they become the baseline too. */
export function convertDraftInputFiles(draft: Draft, createFile: FileFactory): Draft {
  if (!draft.inputFiles) return draft;
  const convertedDraft = convertInputFiles(draft, createFile);
  return { ...convertedDraft, baselineFiles: convertedDraft.files };
}

function hasUnsavedCode(draft: Draft): boolean {
  return draft.code !== draft.baselineCode && draft.code.trim() !== '';
}

/** The files that were added, changed or removed since the draft was opened or last saved. */
export function listChangedPaths({ files = [], baselineFiles = [] }: Draft): string[] {
  const changedFiles = xorBy(files, baselineFiles, ({ path, content }) => `${content.id}:${path}`);
  return [...new Set(changedFiles.map(({ path }) => path))];
}

function hasUnsavedArguments({ argumentText = '', baselineArgumentText = '' }: Draft): boolean {
  return argumentText !== baselineArgumentText;
}

/** True when replacing the draft would lose work that exists nowhere else. */
export function hasUnsavedChanges(draft: Draft): boolean {
  return hasUnsavedCode(draft) || hasUnsavedArguments(draft) || listChangedPaths(draft).length > 0;
}

/** Code that was typed over an example is no longer that example, so it gets no title. */
export function getSuggestedTitle(draft: Draft): string {
  return draft.snippetId === null && hasUnsavedCode(draft) ? '' : draft.title;
}

/** After its snippet is replaced from elsewhere, a draft is `program` plus its own edits. */
export function followSnippet(draft: Draft, program: Program): Draft {
  if (!hasUnsavedChanges(draft)) return createDraft(program, draft.snippetId);
  const code = hasUnsavedCode(draft) ? draft.code : program.code;
  const { argumentText } = hasUnsavedArguments(draft) ? draft : program;
  const changedPaths = listChangedPaths(draft);
  const files = [
    ...(program.files ?? []).filter(({ path }) => !changedPaths.includes(path)),
    ...(draft.files ?? []).filter(({ path }) => changedPaths.includes(path)),
  ];
  return setBaseline({ ...draft, title: program.title, code, files, argumentText }, program);
}

/** Without its snippet, a draft holds the only copy of the program, so it counts as unsaved. */
export function detachSnippet(draft: Draft): Draft {
  return setBaseline({ ...draft, snippetId: null }, BLANK_PROGRAM);
}

/** A snippet is missing at launch when its record is corrupt or its deletion was interrupted. */
export function detachMissingSnippets(
  drafts: LearnerData['drafts'],
  snippets: LearnerData['snippets'],
): LearnerData['drafts'] {
  return mapValues(drafts, (draft) =>
    draft.snippetId === null || snippets[draft.snippetId] ? draft : detachSnippet(draft),
  );
}
