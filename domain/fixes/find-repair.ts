import sortBy from 'lodash/sortBy';

import { isSyntaxError } from '@/domain/errors/error-context';
import { type ErrorExplanation, explainError } from '@/domain/errors/explain-error';
import type { CandidateEdit, EditVerdict, Repair } from '@/types/fixes';
import type { PythonRunner, RunResult } from '@/types/python';

import { locateCorrection } from './correction-edit';
import { createFixSite } from './fix-site';
import { splitLines } from './line-edit';
import type { MistakeKind } from './mistake-kind';
import { findMisspeltDefinition, hasRivalName } from './name-mistakes';
import { selectMistakeKinds } from './select-mistake-kinds';

/** Above this, an edit is valid Python that nobody would write; see driver/fix_plausibility.py. */
const MAX_FIX_COST = 15;
const MAX_CANDIDATE_COUNT = 400;

interface Candidate {
  edit: CandidateEdit;
  /** Undefined for the correction that the rule advises. */
  kind?: MistakeKind;
}

/** Returns the cheapest candidate, unless one with another syntax tree costs the same. */
function selectCandidate(candidates: Candidate[], verdicts: EditVerdict[]): Candidate | undefined {
  const [best, ...others] = sortBy(
    candidates.flatMap((candidate, index) => {
      const verdict = verdicts[index];
      return verdict && verdict.cost <= MAX_FIX_COST ? [{ ...candidate, ...verdict }] : [];
    }),
    'cost',
  );
  const isAmbiguous = others.some(
    ({ cost, treeId, kind }) =>
      cost === best?.cost && treeId !== best.treeId && !(kind === best.kind && kind?.isOrdered),
  );
  if (isAmbiguous) return undefined;
  // The rule's own correction keeps the rule's words.
  return others.find(({ kind, treeId }) => !kind && treeId === best?.treeId) ?? best;
}

function getWording({ edit, kind }: Candidate, explanation: ErrorExplanation): Repair['wording'] {
  const isDescribed =
    edit.lineNumber === explanation.line && kind?.agreeingTitles?.includes(explanation.title);
  return kind && (!isDescribed || explanation.correction) ? kind.wording : null;
}

/**
 * Has Python compile the edits that could correct the error of `result`, which ran `mainCode`.
 * Makes no request, and resolves to undefined, when there is nothing to compile.
 */
export async function findRepair(
  runner: Pick<PythonRunner, 'checkEdits'>,
  result: RunResult,
  mainCode: string,
): Promise<Repair | 'stopped' | undefined> {
  const { status, error } = result;
  if (status !== 'error' || !error?.line) return undefined;
  const explanation = explainError(result, mainCode);
  if (!explanation?.line) return undefined;
  const { correction } = explanation;
  const kinds = isSyntaxError(error) ? selectMistakeKinds(explanation) : [];
  if (!correction && kinds.length === 0) return undefined;

  const lines = splitLines(error.module?.source ?? mainCode);
  const site = createFixSite(lines, explanation.line);
  const advisedEdit = correction && locateCorrection(site, correction, error);
  const definitionMistake =
    correction && !isSyntaxError(error) && findMisspeltDefinition(site, correction);
  const searchedCandidates = (definitionMistake ? [definitionMistake] : kinds).flatMap((kind) =>
    kind.listEdits(site).map((edit) => ({ edit, kind })),
  );
  const candidates: Candidate[] = [
    ...(advisedEdit ? [{ edit: advisedEdit }] : []),
    ...(searchedCandidates.length <= MAX_CANDIDATE_COUNT ? searchedCandidates : []),
  ];
  if (candidates.length === 0) return undefined;
  const verdicts = await runner.checkEdits({
    lines,
    errorLineNumber: error.line,
    knownNames: site.knownNames,
    candidates: candidates.map(({ edit }) => edit),
  });
  if (!verdicts) return undefined;
  if (verdicts === 'stopped') return verdicts;

  const isUncertain =
    correction && (correction.hasAlternative || hasRivalName(site, correction, error));
  const best = selectCandidate(candidates, verdicts);
  const selected = isUncertain && !best?.kind ? undefined : best;
  const isAdvicePointless = isSyntaxError(error) && (verdicts[0]?.cost ?? 0) > MAX_FIX_COST;
  return {
    fix: selected ? { lineNumber: selected.edit.lineNumber, text: selected.edit.text } : null,
    wording: selected ? getWording(selected, explanation) : null,
    isAdviceRejected: advisedEdit !== undefined && (!verdicts[0] || isAdvicePointless),
  };
}
