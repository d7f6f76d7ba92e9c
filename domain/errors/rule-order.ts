import type { ErrorRule } from './rule';
import { ARGUMENT_RULES } from './runtime-rules/argument-rules';
import { ARGUMENT_TYPE_RULES } from './runtime-rules/argument-type-rules';
import { ATTRIBUTE_RULES } from './runtime-rules/attribute-rules';
import { CALL_RULES } from './runtime-rules/call-rules';
import { CLASS_RULES } from './runtime-rules/class-rules';
import { COLLECTION_TYPE_RULES } from './runtime-rules/collection-type-rules';
import { FILE_RULES } from './runtime-rules/file-rules';
import { IMPORT_RULES } from './runtime-rules/import-rules';
import { LIBRARY_RULES } from './runtime-rules/library-rules';
import {
  ENDLESS_LOOP_RULES,
  EXCESS_OUTPUT_RULES,
  SLOW_CODE_RULES,
} from './runtime-rules/limit-rules';
import { LOOKUP_RULES } from './runtime-rules/lookup-rules';
import { NAME_RULES } from './runtime-rules/name-rules';
import { NONE_RULES } from './runtime-rules/none-rules';
import { OBJECT_ATTRIBUTE_RULES } from './runtime-rules/object-attribute-rules';
import { OPERATOR_RULES } from './runtime-rules/operator-rules';
import { RAISED_RULES } from './runtime-rules/raised-rules';
import { RECURSION_RULES } from './runtime-rules/recursion-rules';
import { SCOPE_RULES } from './runtime-rules/scope-rules';
import { TEST_CODE_RULES } from './runtime-rules/test-code-rules';
import { VALUE_RULES } from './runtime-rules/value-rules';
import { ADJACENT_VALUE_RULES } from './syntax-rules/adjacent-value-rules';
import { ASSIGNMENT_RULES } from './syntax-rules/assignment-rules';
import { BLOCK_RULES } from './syntax-rules/block-rules';
import { BRACKET_RULES } from './syntax-rules/bracket-rules';
import { CHARACTER_RULES } from './syntax-rules/character-rules';
import { DEFINITION_RULES } from './syntax-rules/definition-rules';
import { INDENTATION_RULES } from './syntax-rules/indentation-rules';
import { KEYWORD_RULES } from './syntax-rules/keyword-rules';
import { OTHER_LANGUAGE_RULES } from './syntax-rules/other-language-rules';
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
  ...OTHER_LANGUAGE_RULES,
  ...BRACKET_RULES,
  ...PLACEMENT_RULES,
  ...KEYWORD_RULES,
  ...DEFINITION_RULES,
  ...BLOCK_RULES,
  ...ASSIGNMENT_RULES,
  ...ADJACENT_VALUE_RULES,
  ...PUNCTUATION_RULES,
];

export const EXCEPTION_RULES: ErrorRule[] = [
  ...RAISED_RULES,
  ...TEST_CODE_RULES,
  ...SCOPE_RULES,
  ...NAME_RULES,
  ...IMPORT_RULES,
  ...CLASS_RULES,
  ...NONE_RULES,
  ...CALL_RULES,
  ...OPERATOR_RULES,
  ...ARGUMENT_RULES,
  ...ARGUMENT_TYPE_RULES,
  ...COLLECTION_TYPE_RULES,
  ...OBJECT_ATTRIBUTE_RULES,
  ...ATTRIBUTE_RULES,
  ...VALUE_RULES,
  ...LOOKUP_RULES,
  ...FILE_RULES,
  ...LIBRARY_RULES,
  ...RECURSION_RULES,
];

export const TIMEOUT_RULES: ErrorRule[] = [...ENDLESS_LOOP_RULES, ...SLOW_CODE_RULES];

export const OUTPUT_LIMIT_RULES: ErrorRule[] = [...ENDLESS_LOOP_RULES, ...EXCESS_OUTPUT_RULES];
