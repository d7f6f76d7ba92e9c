/** Replaces one line of a program. */
export interface LineEdit {
  /** One-based. */
  lineNumber: number;
  /** The whole new line, with its indentation. */
  text: string;
}

export interface CandidateEdit extends LineEdit {
  /** Zero for the most common form of a mistake, and higher for less likely ones. */
  cost: number;
  /** The first line of the statement that the edit changes. */
  statementLineNumber: number;
}

export interface EditCheckRequest {
  lines: string[];
  errorLineNumber: number;
  /** The names that the program uses outside the failing statement. */
  knownNames: string[];
  candidates: CandidateEdit[];
}

/** Null for an edit that does not get past the error, or that costs more than one that does. */
export type EditVerdict = {
  /** The candidate's cost, plus the cost of what is implausible in the edited code. */
  cost: number;
  /** Equal for edits that give the same syntax tree. */
  treeId: number;
} | null;

/** The words of an error card. */
export interface FixWording {
  title: string;
  message: string;
  entryId: string;
}

/** What compiling the possible corrections of an error showed. */
export interface Repair {
  /** Null unless one edit is clearly what the learner meant. */
  fix: LineEdit | null;
  /** Describes `fix` when the rule's explanation does not. */
  wording: FixWording | null;
  /** True when the code that the rule advises fails, or is less plausible than another edit. */
  isAdviceRejected: boolean;
}
