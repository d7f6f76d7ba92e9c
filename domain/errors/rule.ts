import type { ErrorContext } from './error-context';

/** A message, with a line or lesson that replaces the error's line or the rule's lesson. */
export interface Diagnosis {
  message: string;
  line?: number;
  lessonId?: string;
}

/** A falsy result means that the rule does not apply. */
export type RuleResult = Diagnosis | string | false | null | undefined;

export interface ErrorRule {
  title: string;
  lessonId: string | null;
  /** Must match the exception's class name. */
  typePattern?: RegExp;
  /** Must match the exception's message. Its groups are passed to `explain`. */
  pattern?: RegExp;
  explain: string | ((context: ErrorContext, ...groups: string[]) => RuleResult);
}
