import type { ErrorContext } from './error-context';

/** Replaces `oldText` on the diagnosis's line. Python compiles the result before it is offered. */
export interface Correction {
  oldText: string;
  newText: string;
  /** True when the advice names a second remedy, so that this one is not offered as a fix. */
  hasAlternative?: boolean;
}

/** A message, with a line or entry that replaces the error's line or the rule's entry. */
export interface Diagnosis {
  message: string;
  /** A sentence after `message` that quotes `correction`, and is dropped if that does not compile. */
  advice?: string;
  correction?: Correction;
  line?: number;
  entryId?: string;
}

/** A falsy result means that the rule does not apply. */
export type RuleResult = Diagnosis | string | false | null | undefined;

export interface ErrorRule {
  title: string;
  /** The reference entry about the mistake. A keyword's entry has the keyword as its id. */
  entryId: string;
  /** Must match the exception's class name. */
  typePattern?: RegExp;
  /** Must match the exception's message. Its groups are passed to `explain`. */
  pattern?: RegExp;
  explain: string | ((context: ErrorContext, ...groups: string[]) => RuleResult);
}

/** States `cause`, and advises writing `newText` in place of `oldText`. */
export function adviseRewrite(cause: string, oldText: string, newText: string): Diagnosis {
  return { message: cause, advice: `Write \`${newText}\`.`, correction: { oldText, newText } };
}
