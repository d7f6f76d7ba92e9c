import type { ErrorRule } from './rule';
import { ARGUMENT_RULES } from './runtime-rules/argument-rules';
import { ARGUMENT_TYPE_RULES } from './runtime-rules/argument-type-rules';
import { ATTRIBUTE_RULES } from './runtime-rules/attribute-rules';
import { CALL_RULES } from './runtime-rules/call-rules';
import { CLASS_RULES } from './runtime-rules/class-rules';
import { COLLECTION_TYPE_RULES } from './runtime-rules/collection-type-rules';
import { CONVERSION_RULES } from './runtime-rules/conversion-rules';
import { DECORATOR_RULES } from './runtime-rules/decorator-rules';
import { EARLIER_LINE_RULES } from './runtime-rules/earlier-line-rules';
import { FILE_RULES } from './runtime-rules/file-rules';
import { HIDDEN_NAME_RULES } from './runtime-rules/hidden-name-rules';
import { IMPORT_RULES } from './runtime-rules/import-rules';
import { INDEX_RULES } from './runtime-rules/index-rules';
import { KEY_RULES } from './runtime-rules/key-rules';
import { LIBRARY_RULES } from './runtime-rules/library-rules';
import {
  ENDLESS_LOOP_RULES,
  EXCESS_OUTPUT_RULES,
  SLOW_CODE_RULES,
} from './runtime-rules/limit-rules';
import { METHOD_CALL_RULES } from './runtime-rules/method-call-rules';
import { MISSING_IMPORT_RULES } from './runtime-rules/missing-import-rules';
import { NAME_RULES } from './runtime-rules/name-rules';
import { NONE_RULES } from './runtime-rules/none-rules';
import { OBJECT_ATTRIBUTE_RULES } from './runtime-rules/object-attribute-rules';
import { OPERAND_TYPE_RULES } from './runtime-rules/operand-type-rules';
import { OPERATOR_RULES } from './runtime-rules/operator-rules';
import { RAISED_RULES } from './runtime-rules/raised-rules';
import { RECURSION_RULES } from './runtime-rules/recursion-rules';
import { SCOPE_RULES } from './runtime-rules/scope-rules';
import { TEST_CODE_RULES } from './runtime-rules/test-code-rules';
import { UNASSIGNED_NAME_RULES } from './runtime-rules/unassigned-name-rules';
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
import { INDENTATION_RULES } from './syntax-rules/indentation-rules';
import { KEYWORD_RULES, LEADING_KEYWORD_RULES } from './syntax-rules/keyword-rules';
import { OPERATOR_SPELLING_RULES } from './syntax-rules/operator-spelling-rules';
import { OTHER_LANGUAGE_RULES } from './syntax-rules/other-language-rules';
import { PASTED_TEXT_RULES } from './syntax-rules/pasted-text-rules';
import { PLACEMENT_RULES } from './syntax-rules/placement-rules';
import { PUNCTUATION_RULES } from './syntax-rules/punctuation-rules';
import { STATEMENT_FORM_RULES } from './syntax-rules/statement-form-rules';
import { STRING_RULES } from './syntax-rules/string-rules';

// The first rule that applies wins, so families with stronger evidence come first.

export const SYNTAX_RULES: ErrorRule[] = [
  ...PASTED_TEXT_RULES,
  ...INDENTATION_RULES,
  ...STRING_RULES,
  ...CHARACTER_RULES,
  ...OTHER_LANGUAGE_RULES,
  ...OPERATOR_SPELLING_RULES,
  ...BRACKET_RULES,
  ...PLACEMENT_RULES,
  ...LEADING_KEYWORD_RULES,
  ...STATEMENT_FORM_RULES,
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
  ...DECORATOR_RULES,
  ...TEST_CODE_RULES,
  ...SCOPE_RULES,
  ...UNASSIGNED_NAME_RULES,
  ...HIDDEN_NAME_RULES,
  ...MISSING_IMPORT_RULES,
  ...NAME_RULES,
  ...UNKNOWN_NAME_RULES,
  ...IMPORT_RULES,
  ...CLASS_RULES,
  ...NONE_RULES,
  ...EARLIER_LINE_RULES,
  ...CALL_RULES,
  ...OPERATOR_RULES,
  ...OPERAND_TYPE_RULES,
  ...METHOD_CALL_RULES,
  ...ARGUMENT_RULES,
  ...ARGUMENT_TYPE_RULES,
  ...COLLECTION_TYPE_RULES,
  ...OBJECT_ATTRIBUTE_RULES,
  ...ATTRIBUTE_RULES,
  ...CONVERSION_RULES,
  ...VALUE_RULES,
  ...INDEX_RULES,
  ...KEY_RULES,
  ...FILE_RULES,
  ...LIBRARY_RULES,
  ...RECURSION_RULES,
];

export const TIMEOUT_RULES: ErrorRule[] = [...ENDLESS_LOOP_RULES, ...SLOW_CODE_RULES];

export const OUTPUT_LIMIT_RULES: ErrorRule[] = [...ENDLESS_LOOP_RULES, ...EXCESS_OUTPUT_RULES];
