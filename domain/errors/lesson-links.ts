export const KEYWORD_LESSON_IDS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    if: 'if-statements',
    elif: 'else-and-elif',
    else: 'else-and-elif',
    for: 'for-and-range',
    in: 'for-and-range',
    while: 'while-loops',
    and: 'and-or-not',
    or: 'and-or-not',
    not: 'and-or-not',
    def: 'defining-a-function',
    return: 'return-values',
    class: 'first-class',
    try: 'try-and-except',
    except: 'try-and-except',
    finally: 'else-and-finally',
    raise: 'raise',
    with: 'reading-a-file',
    match: 'enums-and-match',
    case: 'enums-and-match',
    import: 'import',
    from: 'import',
  }),
);

export function getKeywordLessonId(keyword: string): string | undefined {
  return KEYWORD_LESSON_IDS.get(keyword);
}

export const TYPE_LESSON_IDS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    str: 'cleaning-up-text',
    int: 'types-of-values',
    float: 'floats-and-rounding',
    list: 'changing-a-list',
    tuple: 'tuples',
    dict: 'dictionaries',
    set: 'sets',
    '_io.TextIOWrapper': 'reading-a-file',
  }),
);

export function getTypeLessonId(typeName: string): string | undefined {
  return TYPE_LESSON_IDS.get(typeName);
}
