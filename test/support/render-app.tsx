import { randomUUID } from 'node:crypto';

import { act, render } from '@testing-library/react-native';

import { App } from '@/app/app';
import { NativeCodeInput } from '@/components/editor/native-code-input';
import { NativeTimePicker } from '@/components/settings/native-time-picker';
import { createFakeReminders } from '@/dev/fake-reminders';
import { createSampleLearner, replaceStoredLearner } from '@/dev/sample-learners';

import { FakePythonRunner } from './fake-python-runner';
import { MemoryStorage } from './memory-storage';

const MONDAY_MORNING = new Date(2027, 0, 11, 9, 0);
/** Longer than two transitions in a row, and shorter than a celebration. */
const SETTLE_DURATION_MS = 800;
const TIME_SLICE_MS = 100;
const FRAME_DURATION_MS = 16;
/** react-native-modal triggers this deprecation warning. */
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

beforeEach(() => {
  jest.useFakeTimers({ now: MONDAY_MORNING });
  // The worklets mock draws a frame every millisecond, which makes each animation slow to run.
  globalThis.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

// Every test that imports this module fails on a console warning, such as an update outside act().
afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn.mock.calls.filter(([text]) => !LIBRARY_WARNING.test(text))).toEqual([]);
});

/** React renders when act() ends, so slices let each render start the next timer. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_SLICE_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIME_SLICE_MS));
  }
}

/** Renders the effects of `action`, then runs the timers that they start. */
export async function performAction(action) {
  await act(async () => {
    action();
  });
  await advanceTime();
}

/** Holds an onboarded learner who completed the first lessons, one a day up to yesterday. */
export async function createLearnerStorage(completedLessonCount = 0) {
  const storage = new MemoryStorage();
  const learner = createSampleLearner(completedLessonCount, new Date().toISOString());
  await replaceStoredLearner(storage, learner);
  return storage;
}

/** Launches the app with the phone's components and fake services, and returns the services. */
export async function renderApp({ completedLessonCount = 0, ...serviceOverrides } = {}) {
  const services = {
    pythonRunner: new FakePythonRunner(),
    shellRunner: new FakePythonRunner(),
    reminders: createFakeReminders(),
    storage: await createLearnerStorage(completedLessonCount),
    filePicker: { pickFile: jest.fn(async () => null), removeCopies: jest.fn() },
    generateId: randomUUID,
    setNativeTheme: jest.fn(),
    PythonHost: () => null,
    CodeInput: NativeCodeInput,
    TimePicker: NativeTimePicker,
    ...serviceOverrides,
  };
  render(<App services={services} />);
  await advanceTime();
  return services;
}
