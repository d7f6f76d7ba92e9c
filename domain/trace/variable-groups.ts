import type { TraceFrame, TraceStep, TraceValue } from '@/types/python';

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

export interface FrameView {
  functionName: string | null;
  groups: VariableGroup[];
}

function splitValue(value: TraceValue, previousValue: TraceValue | undefined): ValuePart[] {
  if (!value.items?.length)
    return [{ text: value.text, isChanged: value.text !== previousValue?.text }];

  const previousItems = previousValue?.items ?? [];
  // Removing the last item leaves no differing item to mark, so a shorter container is marked whole.
  const hasShrunk = value.items.length < previousItems.length;
  const parts = value.items.map((text, index) => ({
    text,
    isChanged: hasShrunk || text !== previousItems[index],
  }));
  if (value.omittedItemCount === 0) return parts;
  const isChanged = value.omittedItemCount !== previousValue?.omittedItemCount;
  return [...parts, { text: `+${value.omittedItemCount} more`, isChanged }];
}

function isSameObject(first: TraceValue, second: TraceValue): boolean {
  return first.objectId !== null && first.objectId === second.objectId;
}

function groupVariables(
  frame: TraceFrame,
  previousFrame: TraceFrame | undefined,
  outerFrames: TraceFrame[],
): VariableGroup[] {
  const outerVariables = outerFrames.flatMap((outerFrame) => outerFrame.variables);
  const groups: VariableGroup[] = [];
  for (const { name, value } of frame.variables) {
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

/** Omits a frame that is returning: the next frame at its depth belongs to another call. */
function getContinuingFrames(step: TraceStep): TraceFrame[] {
  return step.event === 'return' ? step.frames.slice(0, -1) : step.frames;
}

/** The call stack of `step`, innermost first, with what changed since `previousStep` marked. */
export function describeFrames(step: TraceStep, previousStep: TraceStep | undefined): FrameView[] {
  const previousFrames = previousStep ? getContinuingFrames(previousStep) : [];
  return step.frames
    .map((frame, depth) => ({
      functionName: frame.functionName,
      groups: groupVariables(frame, previousFrames[depth], step.frames.slice(0, depth)),
    }))
    .reverse();
}
