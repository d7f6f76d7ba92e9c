interface GeneralExplanation {
  title: string;
  message: string;
  entryId: string;
}

const UNKNOWN_ERROR: GeneralExplanation = {
  title: 'The program stopped',
  message: 'Python could not finish running your code. The last line of the error says why.',
  entryId: 'traceback',
};

export const GENERAL_EXPLANATIONS: ReadonlyMap<string, GeneralExplanation> = new Map(
  Object.entries({
    SyntaxError: {
      title: 'Python cannot read this',
      entryId: 'syntax-error',
      message:
        'Something at or just before the marked place breaks the rules of Python. Look for a missing or extra bracket, quote, comma or colon, or a misspelt word.',
    },
    IndentationError: {
      title: 'Indentation problem',
      entryId: 'indentation',
      message:
        'The spaces at the start of this line do not fit the lines around it. Indent each block by four spaces.',
    },
    NameError: {
      title: 'Unknown name',
      entryId: 'name-error',
      message:
        'A name here has no value yet. Check its spelling, and that it gets a value before this line.',
    },
    TypeError: {
      title: 'Wrong type of value',
      entryId: 'type-error',
      message:
        'A value here is not the kind that this operation needs. Print `type()` of each value to see what it really is.',
    },
    ValueError: {
      title: 'A value does not fit',
      entryId: 'value-error',
      message:
        'A value here is the right kind, but cannot be used in this way. Print it just before this line to see what it holds.',
    },
    IndexError: {
      title: 'Position does not exist',
      entryId: 'index-error',
      message:
        'The code asks for an item that is not there. Positions start at `0` and end one below the length.',
    },
    AttributeError: {
      title: 'Attribute cannot be used',
      entryId: 'attribute-error',
      message:
        'The name after the dot does not work on this value. Check its spelling and the type of the value.',
    },
    OSError: {
      title: 'File or system problem',
      entryId: 'os-error',
      message:
        'Python asked the system for something that it could not do. Check the file name and how it is opened.',
    },
    timeout: {
      title: 'Out of time',
      entryId: 'infinite-loop',
      message:
        'The program was stopped because it ran for too long. Look for a loop that never ends or a very large calculation.',
    },
    output_limit: {
      title: 'Too much output',
      entryId: 'infinite-loop',
      message:
        'The program was stopped because it printed more than Snakelet can show. Print less, and check that every loop ends.',
    },
  }),
);

/** `typeName` is an exception class name, `timeout` or `output_limit`. */
export function getGeneralExplanation(typeName: string): GeneralExplanation {
  return GENERAL_EXPLANATIONS.get(typeName) ?? UNKNOWN_ERROR;
}
