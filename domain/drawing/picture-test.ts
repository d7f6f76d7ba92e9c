// The calls to python-runtime/driver/picture_test.py. No rounding of coordinates gives all equal
// pictures one text, so a picture's canonical form is its list of differences from the target.
import type { PictureDifference, StoredPicture } from '@/types/drawing';
import type { RunOptions } from '@/types/python';

type TestOptions = Pick<RunOptions, 'setupCode' | 'testCode'>;

const TEST_MODULE = '__import__("_snakelet.picture_test").picture_test';

export const MATCHING_PICTURE_STDOUT = '{"differences": []}';

/** With `testCode`, only what that code draws is part of the picture. */
function wrapTestOptions({ setupCode = '', testCode }: TestOptions, call: string): TestOptions {
  const caseLines = testCode ? [`${TEST_MODULE}.clear_trial_drawing()`, testCode] : [];
  return {
    setupCode: `${TEST_MODULE}.start_recording()\n${setupCode}`,
    testCode: [...caseLines, `${TEST_MODULE}.${call}`].join('\n'),
  };
}

/** Makes a program print its picture, for `parseStoredPicture`. */
export function createCaptureOptions(options: TestOptions): TestOptions {
  return wrapTestOptions(options, 'print_picture()');
}

/** Makes a program print how its picture differs from `target`, for `parseDifferences`. */
export function createComparisonOptions(options: TestOptions, target: StoredPicture): TestOptions {
  // A JSON string of ASCII characters is also a Python string literal.
  return wrapTestOptions(options, `print_differences(${JSON.stringify(JSON.stringify(target))})`);
}

export function parseStoredPicture(stdout: string): StoredPicture {
  return JSON.parse(stdout.slice(stdout.lastIndexOf('{"background"')));
}

/** Ignores other output, which an `atexit` function of the program can add. */
export function parseDifferences(stdout: string): PictureDifference[] {
  return JSON.parse(/^\{"differences": (\[.*\])\}$/m.exec(stdout)?.[1] ?? '[]');
}
