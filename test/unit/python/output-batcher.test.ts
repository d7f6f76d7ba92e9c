import { createOutputBatcher } from '@/python-runtime/page/output-batcher';

const createOutput = (text) => ({ type: 'output', chunks: [{ stream: 'stdout', text }] });

let sentMessages;
let sendMessage;

beforeEach(() => {
  jest.useFakeTimers();
  sentMessages = [];
  sendMessage = createOutputBatcher((message) => sentMessages.push(message));
});

afterEach(() => jest.useRealTimers());

it('merges the output of each 50 ms into one message', () => {
  for (const text of ['a', 'b', 'c', 'd']) {
    sendMessage(createOutput(text));
    jest.advanceTimersByTime(25);
  }
  expect(sentMessages).toEqual([createOutput('ab'), createOutput('cd')]);
});

it('sends pending output before any other message', () => {
  sendMessage(createOutput('a'));
  sendMessage({ type: 'testStarted' });
  expect(sentMessages).toEqual([createOutput('a'), { type: 'testStarted' }]);
});
