import { describeStep } from '@/domain/trace/describe-step';

function createStep(event, resultText, frame) {
  return { event, line: 2, frames: [frame], resultText, outputLength: 0 };
}

it.each([
  ['count yields 1', 'yield', '1', { functionName: 'count', generatorId: 7 }],
  ['generator yields 1', 'yield', '1', { functionName: '<genexpr>', generatorId: 7 }],
  ['count has finished', 'return', 'None', { functionName: 'count', generatorId: 7 }],
  ['greet returns None', 'return', 'None', { functionName: 'greet', generatorId: null }],
  ['main waits on line 2', 'await', null, { functionName: 'main', generatorId: 7 }],
  ['Defining class Dog: line 2 is next', 'line', null, { functionName: 'Dog', isClassBody: true }],
  ['Line 2 of tax.py is about to run', 'line', null, { functionName: null, modulePath: 'tax.py' }],
])('says "%s"', (expectedText, event, resultText, frame) => {
  expect(describeStep(createStep(event, resultText, frame))).toBe(expectedText);
});
