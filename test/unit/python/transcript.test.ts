import { Transcript } from '@/python-runtime/worker/transcript';

let transcript;

beforeEach(() => {
  transcript = new Transcript(() => {});
  transcript.append({ stream: 'stdout', text: 'ab' });
});

it('accepts a replay of the same text', () => {
  transcript.verifyReplayedText('ab');
  expect(() => transcript.finishReplay()).not.toThrow();
});

it.each(['ax', 'abc'])('aborts a replay that writes %s', (text) => {
  expect(() => transcript.verifyReplayedText(text)).toThrow('replay_failed');
});

it('aborts a replay that reaches the prompt with less output', () => {
  transcript.verifyReplayedText('a');
  expect(() => transcript.finishReplay()).toThrow('replay_failed');
});
