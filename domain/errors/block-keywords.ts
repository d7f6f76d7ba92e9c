import { COMPOUND_KEYWORDS } from '@/domain/syntax/python-names';

import { regex } from './statements';

const SOFT_KEYWORDS = ['match', 'case'];

/** Each continues a compound statement. */
export const CLAUSE_KEYWORDS = ['elif', 'else', 'except', 'finally'];

/** The start of a block header. In `match.group` and `case[0] += 1`, a soft keyword is a name. */
export const HEADER_START = regex`^(?:${COMPOUND_KEYWORDS}\b|${SOFT_KEYWORDS}\b(?!(?:\[[^:]*\])?(?:\.| *[-+*/%]*=)))`;
