import type { ErrorContext } from './error-context';
import { captureGroups } from './expressions';

type Equivalent = [typePattern: RegExp, namePattern: RegExp, python: string];

/** Methods that differ only in their name. */
const METHOD_NAMES: Equivalent[] = [
  [/^list$/, /^(?:push|add|push_back|put)$/, 'append'],
  [/^list$/, /^(?:delete|discard|erase)$/, 'remove'],
  [/^(?:list|tuple)$/, /^(?:find|indexOf)$/, 'index'],
  [/^set$/, /^(?:append|push|insert)$/, 'add'],
  [/^set$/, /^intersect$/, 'intersection'],
  [/^set$/, /^extend$/, 'update'],
  [/^dict$/, /^(?:iteritems|entries)$/, 'items'],
  [/^str$/, /^(?:to_?upper(?:case)?|uppercase|caps|capitals)$/i, 'upper'],
  [/^str$/, /^(?:to_?lower(?:case)?|lowercase)$/i, 'lower'],
  [/^str$/, /^begins_?with$/i, 'startswith'],
  [/^str$/, /^trim$/, 'strip'],
  [/^str$/, /^is_?(?:number|num|int|integer)$/, 'isdigit'],
  [/^str$/, /^is_?letter$/, 'isalpha'],
  [/^str$/, /^indexOf$/, 'find'],
];

function listExpressions({ target, after }: ErrorContext): Equivalent[] {
  const separator = captureGroups(after, /^\(("[^"]*"|'[^']*')\)/)[0] || '" "';
  return [
    [/^(?:str|list|tuple|dict|set)$/, /^(?:length|lenght|len|size)$/, `len(${target})`],
    [/^(?:list|tuple|set)$/, /^join$/, `${separator}.join(${target})`],
    [/^(?:list|tuple)$/, /^(?:average|mean|avg)$/, `sum(${target}) / len(${target})`],
    [/^list$/, /^(?:prepend|unshift)$/, `${target}.insert(0, item)`],
    [/^list$/, /^replace$/, `${target}[position] = item`],
    [/^(?:list|tuple|str)$/, /^first$/, `${target}[0]`],
    [/^(?:list|tuple|str)$/, /^last$/, `${target}[-1]`],
    [/^list$/, /^(?:forEach|map|filter)$/, `for item in ${target}`],
    [/^(?:list|dict|str)$/, /^most_common$/, `Counter(${target}).most_common()`],
    [/^dict$/, /^(?:append|add|put|insert|push|set)$/, `${target}[key] = value`],
    [/^dict$/, /^(?:remove|delete)$/, `del ${target}[key]`],
    [/^(?:str|list|tuple|dict|set)$/, /^(?:contains|includes|has|has_key)$/, `item in ${target}`],
    [/^(?:str|tuple|dict\w*|set|range)$/, /^sort$/, `sorted(${target})`],
    [/^(?:str|tuple|range)$/, /^reversed?$/, `${target}[::-1]`],
    [/^str$/, /^findall$/, `re.findall(pattern, ${target})`],
    [/^str$/, /^charAt$/, `${target}[position]`],
    [/^(?:str|list)$/, /^(?:substring|substr|slice)$/, `${target}[start:end]`],
    [/^str$/, /^(?:remove|delete)$/, `${target}.replace(part, "")`],
    [/./, /^to_?str(?:ing)?$/i, `str(${target})`],
    [/./, /^(?:is_?)?empty$/i, `len(${target}) == 0`],
    [/^(?:int|float)$/, /^toFixed$/, `round(${target}, 2)`],
    [/TextIOWrapper$/, /^(?:writeline|writeln|print)$/, `${target}.write(text + "\\n")`],
    [/timedelta$/, /^(?:hours|minutes)$/, `${target}.total_seconds()`],
    [/timedelta$/, /^(?:years|months|weeks)$/, `${target}.days`],
  ];
}

/** Returns the Python for the attribute `name`, which comes from another language or type. */
export function findEquivalent(
  context: ErrorContext,
  typeName: string,
  name: string,
): { code: string; methodName?: string } | undefined {
  const isMatch = ([types, names]: Equivalent): boolean => types.test(typeName) && names.test(name);
  const methodName = METHOD_NAMES.find(isMatch)?.[2];
  if (methodName) return { code: `.${methodName}()`, methodName };
  const code = listExpressions(context).find(isMatch)?.[2];
  return code ? { code } : undefined;
}
