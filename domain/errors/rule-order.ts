import type { ErrorRule } from './rule';
import { ARGUMENT_RULES } from './runtime-rules/argument-rules';
import { ARGUMENT_TYPE_RULES } from './runtime-rules/argument-type-rules';
import { ATTRIBUTE_RULES } from './runtime-rules/attribute-rules';
import { CALL_RULES } from './runtime-rules/call-rules';
import { CLASS_RULES } from './runtime-rules/class-rules';
import { CONVERSION_RULES } from './runtime-rules/conversion-rules';
import { DECORATOR_RULES } from './runtime-rules/decorator-rules';
import { EARLIER_LINE_RULES } from './runtime-rules/earlier-line-rules';
import {
  ENDLESS_LOOP_RULES,
  LOOP_UPDATE_RULES,
  MISSING_BREAK_RULES,
} from './runtime-rules/endless-loop-rules';
import { FILE_RULES } from './runtime-rules/file-rules';
import { IMPORT_RULES } from './runtime-rules/import-rules';
import { ITERATION_RULES } from './runtime-rules/iteration-rules';
import { LIBRARY_RULES } from './runtime-rules/library-rules';
import {
  EXCESS_INPUT_RULES,
  EXCESS_OUTPUT_RULES,
  INTEGER_WIDTH_RULES,
  SLEEP_RULES,
  SLOW_CODE_RULES,
  UNSTORED_INPUT_RULES,
} from './runtime-rules/limit-rules';
import { LOOKUP_RULES } from './runtime-rules/lookup-rules';
import { LOOP_VARIABLE_RULES } from './runtime-rules/loop-variable-rules';
import { MISREAD_EXPRESSION_RULES } from './runtime-rules/misread-expression-rules';
import { MISREAD_LINE_RULES } from './runtime-rules/misread-line-rules';
import { MISSPELT_NAME_RULES } from './runtime-rules/misspelt-name-rules';
import { NONE_RULES } from './runtime-rules/none-rules';
import { OBJECT_ATTRIBUTE_RULES } from './runtime-rules/object-attribute-rules';
import { OPERAND_TYPE_RULES } from './runtime-rules/operand-type-rules';
import { RAISED_RULES } from './runtime-rules/raised-rules';
import { RECURSION_RULES } from './runtime-rules/recursion-rules';
import { SCOPE_RULES } from './runtime-rules/scope-rules';
import { SUBSCRIPT_RULES } from './runtime-rules/subscript-rules';
import { TEST_CODE_RULES } from './runtime-rules/test-code-rules';
import { TEXT_OPERAND_RULES } from './runtime-rules/text-operand-rules';
import { TURTLE_RULES } from './runtime-rules/turtle-rules';
import { UNKNOWN_NAME_RULES } from './runtime-rules/unknown-name-rules';
import { VALUE_RULES } from './runtime-rules/value-rules';
import { ADJACENT_VALUE_RULES } from './syntax-rules/adjacent-value-rules';
import { ASSIGNMENT_RULES } from './syntax-rules/assignment-rules';
import { BLOCK_RULES } from './syntax-rules/block-rules';
import { BRACKET_RULES } from './syntax-rules/bracket-rules';
import { CHARACTER_RULES } from './syntax-rules/character-rules';
import { CLAUSE_RULES } from './syntax-rules/clause-rules';
import { COLLECTION_RULES } from './syntax-rules/collection-rules';
import { DEFINITION_RULES } from './syntax-rules/definition-rules';
import { FOREIGN_OPERATOR_RULES } from './syntax-rules/foreign-operator-rules';
import { FOREIGN_STATEMENT_RULES } from './syntax-rules/foreign-statement-rules';
import { INDENTATION_RULES } from './syntax-rules/indentation-rules';
import { KEYWORD_RULES } from './syntax-rules/keyword-rules';
import { PASTED_TEXT_RULES } from './syntax-rules/pasted-text-rules';
import { PLACEMENT_RULES } from './syntax-rules/placement-rules';
import { PUNCTUATION_RULES } from './syntax-rules/punctuation-rules';
import { STRING_RULES } from './syntax-rules/string-rules';

// The first rule that applies wins, so families with stronger evidence come first.

export const SYNTAX_RULES: ErrorRule[] = [
  ...PASTED_TEXT_RULES,
  ...INDENTATION_RULES,
  ...STRING_RULES,
  ...CHARACTER_RULES,
  ...FOREIGN_STATEMENT_RULES,
  ...FOREIGN_OPERATOR_RULES,
  ...BRACKET_RULES,
  ...PLACEMENT_RULES,
  ...KEYWORD_RULES,
  ...DEFINITION_RULES,
  ...BLOCK_RULES,
  ...CLAUSE_RULES,
  ...ASSIGNMENT_RULES,
  ...COLLECTION_RULES,
  ...ADJACENT_VALUE_RULES,
  ...PUNCTUATION_RULES,
];

export const EXCEPTION_RULES: ErrorRule[] = [
  ...RAISED_RULES,
  ...TURTLE_RULES,
  ...INTEGER_WIDTH_RULES,
  ...DECORATOR_RULES,
  ...IMPORT_RULES,
  ...TEST_CODE_RULES,
  ...MISREAD_LINE_RULES,
  ...SCOPE_RULES,
  ...MISSPELT_NAME_RULES,
  ...UNKNOWN_NAME_RULES,
  ...CLASS_RULES,
  ...NONE_RULES,
  ...EARLIER_LINE_RULES,
  ...LOOP_VARIABLE_RULES,
  ...MISREAD_EXPRESSION_RULES,
  ...CALL_RULES,
  ...TEXT_OPERAND_RULES,
  ...OPERAND_TYPE_RULES,
  ...ARGUMENT_RULES,
  ...ARGUMENT_TYPE_RULES,
  ...SUBSCRIPT_RULES,
  ...ITERATION_RULES,
  ...OBJECT_ATTRIBUTE_RULES,
  ...ATTRIBUTE_RULES,
  ...CONVERSION_RULES,
  ...VALUE_RULES,
  ...LOOKUP_RULES,
  ...FILE_RULES,
  ...LIBRARY_RULES,
  ...RECURSION_RULES,
];

export { EXIT_RULES } from './runtime-rules/raised-rules';

const LOOP_MISTAKE_RULES = [...ENDLESS_LOOP_RULES, ...LOOP_UPDATE_RULES];
const LOOP_RULES = [...MISSING_BREAK_RULES, ...LOOP_MISTAKE_RULES];

export const SLEEP_TIMEOUT_RULES: ErrorRule[] = [...LOOP_MISTAKE_RULES, ...SLEEP_RULES];

export const TIMEOUT_RULES: ErrorRule[] = [...LOOP_RULES, ...SLOW_CODE_RULES];

export const OUTPUT_LIMIT_RULES: ErrorRule[] = [...LOOP_RULES, ...EXCESS_OUTPUT_RULES];

export const MEMORY_LIMIT_RULES: ErrorRule[] = [...LOOP_RULES, ...EXCEPTION_RULES];

export const END_OF_INPUT_RULES: ErrorRule[] = [
  ...UNSTORED_INPUT_RULES,
  ...MISSING_BREAK_RULES,
  ...ENDLESS_LOOP_RULES,
  ...EXCESS_INPUT_RULES,
];
