import type { Diagram } from './diagram';
import type { StoredPicture } from './drawing';
import type { InputFiles } from './python';

export interface InlineSpan {
  text: string;
  style?: 'bold' | 'code';
}

/** Markdown, parsed at build time. */
export type MarkdownBlock =
  | { kind: 'paragraph'; spans: InlineSpan[] }
  | { kind: 'list'; isOrdered: boolean; items: InlineSpan[][] }
  /** A block quote, which the mascot speaks. */
  | { kind: 'tip'; spans: InlineSpan[] }
  /** A `python` fence, with the `output` fence that directly follows it. */
  | { kind: 'code'; code: string; output?: string }
  /** An `output` fence on its own. */
  | { kind: 'output'; text: string }
  /** The build replaces `source`, the fence's YAML, with `diagram`. */
  | { kind: 'diagram'; source?: string; diagram?: Diagram };

export interface TestCase {
  stdin: string;
  expectedStdout: string;
  hidden: boolean;
  setupCode?: string;
  testCode?: string;
  /** Replaces or extends the step's files for this case. */
  inputFiles?: InputFiles;
  /** On a large case: why a slow approach reaches the time limit. */
  timeoutExplanation?: InlineSpan[];
  /** In a whole program, the requirement that this case tests. */
  requirementId?: string;
  /** The case grades the program's turtle picture instead of what it prints. */
  isDrawing?: true;
  /** What the solution draws in a drawing case. The build sets it. */
  targetPicture?: StoredPicture;
}

interface StepBase {
  /** `<lesson id>/<id in the lesson file>`. */
  id: string;
  title: string;
  body: MarkdownBlock[];
  inputFiles?: InputFiles;
  /** A turtle program, from which the build sets `picture`. */
  pictureCode?: string;
  picture?: StoredPicture;
}

export interface TextStep extends StepBase {
  kind: 'text';
}

export interface CodeStep extends StepBase {
  kind: 'code';
  code: string;
  stdin?: string;
  /** The console transcript, prompts and echoed answers included. */
  expectedOutput?: string;
  /** The last line of the traceback. */
  expectedError?: string;
}

interface QuizBase extends StepBase {
  kind: 'quiz';
  explanation: InlineSpan[];
}

export interface ChoiceQuiz extends QuizBase {
  format: 'choice';
  code?: string;
  choices: InlineSpan[][];
  /** The choices are what `code` might print. */
  isOutputPrediction: boolean;
  correctIndex: number;
  /** Parallel to `choices`; the entry at `correctIndex` is empty. */
  choiceExplanations: InlineSpan[][];
}

interface ArrangementQuizBase extends QuizBase {
  /** What the learner can place, unshuffled. */
  tiles: string[];
  /** Every sequence of tiles whose program gives `expectedOutput`, the author's first. */
  answers: string[][];
  expectedOutput: string;
}

export interface FillGapsQuiz extends ArrangementQuizBase {
  format: 'fill-gaps';
  code: string;
}

export interface OrderLinesQuiz extends ArrangementQuizBase {
  format: 'order-lines';
  leadingLines: string[];
  trailingLines: string[];
}

export type ArrangementQuiz = FillGapsQuiz | OrderLinesQuiz;

export interface LineCorrection {
  /** One-based. */
  line: number;
  /** The whole corrected line, with its indentation. */
  code: string;
}

export interface SelectLineQuiz extends QuizBase {
  format: 'select-line';
  code: string;
  expectedOutput: string;
  /** The console text of `code`, followed by the class name of its uncaught exception. */
  actualOutput: string;
  /** Each one alone corrects the program. */
  corrections: LineCorrection[];
}

export interface MatchPairsQuiz extends QuizBase {
  format: 'match-pairs';
  code?: string;
  pairs: { expression: string; result: string }[];
}

export type QuizStep = ChoiceQuiz | ArrangementQuiz | SelectLineQuiz | MatchPairsQuiz;

/** What a passing answer should use, by concept names such as `syntax:for`. */
export interface ExpectedConcepts {
  anyOf?: string[];
  noneOf?: string[];
  /** Shown after a pass that does not satisfy `anyOf` and `noneOf`. */
  message: InlineSpan[];
}

export interface Requirement {
  id: string;
  description: InlineSpan[];
}

export interface ExerciseStep extends StepBase {
  kind: 'exercise';
  starterCode: string;
  /** Offset in `starterCode` at which the learner starts typing. */
  caretOffset: number;
  tests: TestCase[];
  hints: MarkdownBlock[][];
  solution: string;
  /** In a project, the id of the exercise whose solution starts `starterCode` and `solution`. */
  basedOn?: string;
  /** On a whole program or a project's last exercise: the title of the saved program. */
  snippetTitle?: string;
  /** Set on a whole program, in the order in which to build them. */
  requirements?: Requirement[];
  expectedConcepts?: ExpectedConcepts;
}

export type Step = TextStep | CodeStep | QuizStep | ExerciseStep;

export interface CardTemplate {
  /** `<lesson id>/<id in the lesson file>`. */
  id: string;
  lessonId: string;
  stepId: string;
  front: MarkdownBlock[];
  back: MarkdownBlock[];
}

/** The part of a lesson that is loaded only when it is opened or reviewed. */
export interface LessonContent {
  steps: Step[];
  cards: CardTemplate[];
}

export interface Lesson {
  id: string;
  courseId: string;
  moduleId: string;
  /** One-based position in the course. */
  order: number;
  title: string;
  xp: number;
  steps: Pick<Step, 'id' | 'kind'>[];
  cardIds: string[];
  /** Of the same form as step ids, and distinct from them. */
  drillItemIds: string[];
}

export interface CourseModule {
  id: string;
  courseId: string;
  /** One-based position in the course. */
  order: number;
  title: string;
}

export interface Course {
  id: string;
  /** One-based. */
  order: number;
  title: string;
  /** A few topic words for the course list. */
  topics: string;
  summary: string;
  moduleIds: string[];
}

export interface ChallengeOutline {
  /** Its file's name, with no lesson prefix. */
  id: string;
  track: 'everyday' | 'work' | 'interview';
  difficulty: 'easy' | 'medium' | 'hard';
  /** The lessons that it relies on, in curriculum order. */
  lessonIds: string[];
}

/** generated/content/outline.json. Every array is in curriculum order. */
export interface CurriculumOutline {
  contentVersion: string;
  courses: Course[];
  modules: CourseModule[];
  lessons: Lesson[];
  challenges: ChallengeOutline[];
  referenceIds: string[];
}

/** What an example drew, or the start of what it printed, at build time. */
export type ExamplePreview =
  { type: 'drawing'; background: string; svg: string } | { type: 'text'; lines: string[] };

export interface ExampleProgram {
  id: string;
  theme: 'drawing' | 'games' | 'text' | 'numbers' | 'work' | 'files';
  title: string;
  summary: string;
  code: string;
  inputFiles?: InputFiles;
  /** Command-line arguments, with shell quoting. */
  argumentText?: string;
}
