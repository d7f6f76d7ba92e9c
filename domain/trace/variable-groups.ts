import findLast from 'lodash/findLast';
import partition from 'lodash/partition';

import type { TraceFrame, TraceStep, TraceValue } from '@/types/python';

type TraceVariable = TraceFrame['variables'][number];

export interface ValuePart {
  text: string;
  isChanged: boolean;
}

/** The names in one frame that refer to one value. */
export interface VariableGroup {
  names: string[];
  value: TraceValue;
  /** The items of a container, or the whole value. */
  parts: ValuePart[];
  /** A name for the same object in an outer frame. */
  outerAlias: string | null;
}

export interface FrameView extends Pick<TraceFrame, 'functionName' | 'modulePath' | 'isClassBody'> {
  groups: VariableGroup[];
  /** The functions, as `greet()`, and the classes. They take no row among the variables. */
  definitions: string[];
}

/** "+9 more", followed by the omitted items that changed. */
function listOmittedParts(value: TraceValue, previousValue: TraceValue | undefined): ValuePart[] {
  const { items, omittedItemCount, omittedContent } = value;
  const changedItems = omittedContent?.changedItems ?? [];
  const changedParts = changedItems
    .filter(({ index }) => index >= (items?.length ?? 0))
    .map(({ text }) => ({ text, isChanged: true }));
  const remainingCount = omittedItemCount - changedParts.length;
  if (remainingCount === 0) return changedParts;
  const isChanged =
    changedItems.length === 0 &&
    (omittedItemCount !== previousValue?.omittedItemCount ||
      omittedContent?.hash !== previousValue.omittedContent?.hash);
  return [{ text: `+${remainingCount} more`, isChanged }, ...changedParts];
}

function splitValue(value: TraceValue, previousValue: TraceValue | undefined): ValuePart[] {
  const { items, omittedContent } = value;
  if (!items?.length) {
    const isChanged =
      value.text !== previousValue?.text ||
      omittedContent?.hash !== previousValue.omittedContent?.hash;
    return [{ text: value.text, isChanged }];
  }

  const previousItems = previousValue?.items ?? [];
  const changedIndexes = omittedContent?.changedItems.map(({ index }) => index) ?? [];
  // Removing the last item leaves no differing item to mark, so a shorter container is marked whole.
  const hasShrunk = items.length < previousItems.length;
  const parts = items.map((text, index) => ({
    text,
    isChanged: hasShrunk || text !== previousItems[index] || changedIndexes.includes(index),
  }));
  return [...parts, ...listOmittedParts(value, previousValue)];
}

/** True for a function or class under its own name. Under another name it is a value to show. */
function isDefinition({ name, value }: TraceVariable): boolean {
  return [`<function ${name}>`, `<built-in function ${name}>`, `<class '${name}'>`].includes(
    value.text,
  );
}

function formatDefinition({ name, value }: TraceVariable): string {
  return value.text.startsWith('<class') ? name : `${name}()`;
}

function isSameObject(first: TraceValue, second: TraceValue): boolean {
  return first.objectId !== null && first.objectId === second.objectId;
}

function groupVariables(
  variables: TraceVariable[],
  previousFrame: TraceFrame | undefined,
  outerFrames: TraceFrame[],
): VariableGroup[] {
  const outerVariables = outerFrames.flatMap((outerFrame) => outerFrame.variables);
  const groups: VariableGroup[] = [];
  for (const { name, value } of variables) {
    const sharedGroup = groups.find((group) => isSameObject(group.value, value));
    if (sharedGroup) {
      sharedGroup.names.push(name);
      continue;
    }
    const previousValue = previousFrame?.variables.find(
      (variable) => variable.name === name,
    )?.value;
    const outerAlias =
      outerVariables.find((variable) => isSameObject(variable.value, value))?.name ?? null;
    groups.push({ names: [name], value, parts: splitValue(value, previousValue), outerAlias });
  }
  return groups;
}

/** Omits a frame that is leaving the stack: the next frame at its depth belongs to another call. */
function getContinuingFrames({ event, frames }: TraceStep): TraceFrame[] {
  return ['return', 'yield', 'await'].includes(event) ? frames.slice(0, -1) : frames;
}

/** The latest state of a generator, which keeps its variables while it is off the stack. */
function findGeneratorFrame(generatorId: number, steps: TraceStep[]): TraceFrame | undefined {
  const hasGeneratorId = (frame: TraceFrame): boolean => frame.generatorId === generatorId;
  const step = findLast(steps, ({ frames }) => frames.some(hasGeneratorId));
  // A new generator can reuse the id of one that has returned.
  const frames = step?.event === 'return' ? getContinuingFrames(step) : step?.frames;
  return frames?.find(hasGeneratorId);
}

/** The latest state of an imported module, which keeps its variables between calls into it. */
function findModuleFrame(
  { functionName, modulePath }: TraceFrame,
  steps: TraceStep[],
): TraceFrame | undefined {
  if (functionName !== null || modulePath === undefined) return undefined;
  const isSameModule = (frame: TraceFrame): boolean =>
    frame.functionName === null && frame.modulePath === modulePath;
  return findLast(steps, ({ frames }) => frames.some(isSameModule))?.frames.find(isSameModule);
}

/** The call stack of `step`, innermost first, with the latest changes in each frame marked. */
export function describeFrames(step: TraceStep, earlierSteps: TraceStep[]): FrameView[] {
  const previousStep = earlierSteps[earlierSteps.length - 1];
  const previousFrames = previousStep ? getContinuingFrames(previousStep) : [];
  return step.frames
    .map((frame, depth) => {
      const [definitions, variables] = partition(frame.variables, isDefinition);
      const previousFrame = frame.generatorId
        ? findGeneratorFrame(frame.generatorId, earlierSteps)
        : (findModuleFrame(frame, earlierSteps) ?? previousFrames[depth]);
      return {
        functionName: frame.functionName,
        modulePath: frame.modulePath,
        isClassBody: frame.isClassBody,
        groups: groupVariables(variables, previousFrame, step.frames.slice(0, depth)),
        definitions: definitions.map(formatDefinition),
      };
    })
    .reverse();
}
