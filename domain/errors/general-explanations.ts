interface GeneralExplanation {
  title: string;
  message: string;
  lessonId: string;
}

const UNKNOWN_ERROR: GeneralExplanation = {
  title: 'The program stopped',
  message: 'Python could not finish running your code. The last line of the error says why.',
  lessonId: 'reading-an-error',
};

export const GENERAL_EXPLANATIONS: ReadonlyMap<string, GeneralExplanation> = new Map(
  Object.entries({
    SyntaxError: {
      title: 'Python cannot read this',
      lessonId: 'reading-an-error',
      message:
        'Something at or just before the marked place breaks the rules of Python. Look for a missing or extra bracket, quote, comma or colon, or a misspelt word.',
    },
    IndentationError: {
      title: 'Indentation problem',
      lessonId: 'if-statements',
      message:
        'The spaces at the start of this line do not fit the lines around it. Indent each block by four spaces.',
    },
    NameError: {
      title: 'Unknown name',
      lessonId: 'variables',
      message:
        'A name here has no value yet. Check its spelling, and that it gets a value before this line.',
    },
    TypeError: {
      title: 'Wrong type of value',
      lessonId: 'types-of-values',
      message:
        'A value here is not the kind that this operation needs. Print `type()` of each value to see what it really is.',
    },
    ValueError: {
      title: 'A value does not fit',
      lessonId: 'tracking-down-a-bug',
      message:
        'A value here is the right kind, but cannot be used in this way. Print it just before this line to see what it holds.',
    },
    IndexError: {
      title: 'Position does not exist',
      lessonId: 'length-and-indexing',
      message:
        'The code asks for an item that is not there. Positions start at `0` and end one below the length.',
    },
    AttributeError: {
      title: 'Attribute cannot be used',
      lessonId: 'objects-everywhere',
      message:
        'The name after the dot does not work on this value. Check its spelling and the type of the value.',
    },
    OSError: {
      title: 'File or system problem',
      lessonId: 'missing-files-and-encodings',
      message:
        'Python asked the system for something that it could not do. Check the file name and how it is opened.',
    },
    timeout: {
      title: 'Out of time',
      lessonId: 'while-loops',
      message:
        'The program was stopped because it ran for too long. Look for a loop that never ends or a very large calculation.',
    },
    output_limit: {
      title: 'Too much output',
      lessonId: 'while-loops',
      message:
        'The program was stopped because it printed more than Snakelet can show. Print less, and check that every loop ends.',
    },
  }),
);

/** `typeName` is an exception class name, `timeout` or `output_limit`. */
export function getGeneralExplanation(typeName: string): GeneralExplanation {
  return GENERAL_EXPLANATIONS.get(typeName) ?? UNKNOWN_ERROR;
}
