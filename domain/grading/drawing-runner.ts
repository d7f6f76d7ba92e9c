import { createComparisonOptions } from '@/domain/drawing/picture-test';
import { DrawingRecorder, type Drawing } from '@/domain/drawing/recorder';
import type { StoredPicture } from '@/types/drawing';
import type { PythonRunner, RunOptions, RunResult } from '@/types/python';

/** Runs programs with a test that prints how their picture differs from `target`. */
export class DrawingRunner {
  /** What the latest program drew. */
  drawing?: Drawing;

  constructor(
    private readonly runner: Pick<PythonRunner, 'run'>,
    private readonly target: StoredPicture,
  ) {}

  run(code: string, stdin: string[], options: RunOptions = {}): Promise<RunResult> {
    const recorder = new DrawingRecorder();
    this.drawing = undefined;
    return this.runner.run(code, stdin, {
      ...options,
      ...createComparisonOptions(options, this.target),
      onEvent: (event) => {
        if (event.type === 'drawing') this.drawing = recorder.append(event.commands);
      },
    });
  }
}
