/** Type pattern, attribute pattern, and the Python equivalent, in which VALUE is the receiver. */
const EQUIVALENTS: [RegExp, RegExp, string][] = [
  [/^(?:str|list|tuple|dict|set)$/, /^(?:length|lenght|len|size)$/, 'len(VALUE)'],
  [/^list$/, /^(?:push|add|push_back|put)$/, 'VALUE.append(item)'],
  [/^list$/, /^(?:delete|discard|erase)$/, 'VALUE.remove(item)'],
  [/^(?:list|tuple)$/, /^(?:find|indexOf)$/, 'VALUE.index(item)'],
  [/^(?:list|tuple|set)$/, /^join$/, '" ".join(VALUE)'],
  [/^(?:list|tuple)$/, /^(?:average|mean|avg)$/, 'sum(VALUE) / len(VALUE)'],
  [/^list$/, /^(?:prepend|unshift)$/, 'VALUE.insert(0, item)'],
  [/^list$/, /^replace$/, 'VALUE[position] = item'],
  [/^(?:list|tuple|str)$/, /^first$/, 'VALUE[0]'],
  [/^(?:list|tuple|str)$/, /^last$/, 'VALUE[-1]'],
  [/^list$/, /^(?:forEach|map|filter)$/, 'for item in VALUE'],
  [/^(?:list|dict|str)$/, /^most_common$/, 'Counter(VALUE).most_common()'],
  [/^set$/, /^(?:append|push|insert)$/, 'VALUE.add(item)'],
  [/^set$/, /^intersect$/, 'VALUE.intersection(other)'],
  [/^set$/, /^extend$/, 'VALUE.update(items)'],
  [/^dict$/, /^(?:append|add|put|insert|push|set)$/, 'VALUE[key] = value'],
  [/^dict$/, /^(?:remove|delete)$/, 'del VALUE[key]'],
  [/^dict$/, /^(?:iteritems|entries)$/, 'VALUE.items()'],
  [/^(?:str|list|tuple|dict|set)$/, /^(?:contains|includes|has|has_key)$/, 'item in VALUE'],
  [/^(?:str|tuple|dict\w*|set|range)$/, /^sort$/, 'sorted(VALUE)'],
  [/^(?:str|tuple|range)$/, /^reversed?$/, 'VALUE[::-1]'],
  [/^str$/, /^(?:to_?upper(?:case)?|uppercase|caps|capitals)$/i, 'VALUE.upper()'],
  [/^str$/, /^(?:to_?lower(?:case)?|lowercase)$/i, 'VALUE.lower()'],
  [/^str$/, /^begins_?with$/i, 'VALUE.startswith(part)'],
  [/^str$/, /^findall$/, 're.findall(pattern, VALUE)'],
  [/^str$/, /^trim$/, 'VALUE.strip()'],
  [/^str$/, /^is_?(?:number|num|int|integer)$/, 'VALUE.isdigit()'],
  [/^str$/, /^is_?letter$/, 'VALUE.isalpha()'],
  [/^str$/, /^indexOf$/, 'VALUE.find(part)'],
  [/^str$/, /^charAt$/, 'VALUE[position]'],
  [/^(?:str|list)$/, /^(?:substring|substr|slice)$/, 'VALUE[start:end]'],
  [/^str$/, /^(?:remove|delete)$/, 'VALUE.replace(part, "")'],
  [/./, /^to_?str(?:ing)?$/i, 'str(VALUE)'],
  [/./, /^(?:is_?)?empty$/i, 'len(VALUE) == 0'],
  [/^(?:int|float)$/, /^toFixed$/, 'round(VALUE, 2)'],
  [/TextIOWrapper$/, /^(?:writeline|writeln|print)$/, 'VALUE.write(text + "\\n")'],
  [/timedelta$/, /^(?:hours|minutes)$/, 'VALUE.total_seconds()'],
  [/timedelta$/, /^(?:years|months|weeks)$/, 'VALUE.days'],
];

/** Returns the Python for `receiver.name`, where `name` is a method from another language or type. */
export function findEquivalent(
  typeName: string,
  receiver: string,
  name: string,
): string | undefined {
  const entry = EQUIVALENTS.find(([types, names]) => types.test(typeName) && names.test(name));
  return entry?.[2].split('VALUE').join(receiver);
}
