import { createCaptureOptions, parseStoredPicture } from '@/domain/drawing/picture-test';
import type { Step } from '@/types/content';
import type { StoredPicture } from '@/types/drawing';

import { getStdout, type BuildProgram } from './build-program';
import type { CompiledContent } from './compile-content';
import { runCachedPrograms } from './run-cached-programs';

interface PictureJob {
  stepId: string;
  program: BuildProgram;
  storePicture: (picture: StoredPicture) => void;
}

function listPictureJobs(step: Step): PictureJob[] {
  const { id: stepId, inputFiles, pictureCode } = step;
  const jobs: PictureJob[] = [];
  if (pictureCode !== undefined) {
    const program = { code: pictureCode, inputFiles };
    jobs.push({ stepId, program, storePicture: (picture) => (step.picture = picture) });
  }
  if (step.kind !== 'exercise') return jobs;
  for (const testCase of step.tests.filter(({ isDrawing }) => isDrawing)) {
    const { stdin, setupCode, testCode } = testCase;
    const caseFiles = { ...inputFiles, ...testCase.inputFiles };
    const program = { code: step.solution, stdin, setupCode, testCode, inputFiles: caseFiles };
    jobs.push({ stepId, program, storePicture: (picture) => (testCase.targetPicture = picture) });
  }
  return jobs;
}

/** Sets each `picture` and `targetPicture` of `content` to what its program draws. */
export async function addPictures(content: CompiledContent): Promise<void> {
  const lessonSteps = Object.values(content.courseContents)
    .flatMap((lessons) => Object.values(lessons))
    .flatMap(({ steps }) => steps);
  const jobs = [...lessonSteps, ...content.drillItems, ...content.challenges].flatMap(
    listPictureJobs,
  );
  const runs = await runCachedPrograms(jobs, ({ program }) => ({
    ...program,
    ...createCaptureOptions(program),
  }));
  for (const { item: job, result } of runs) {
    if (result.error) throw new Error(`Picture of step "${job.stepId}": ${result.error}`);
    job.storePicture(parseStoredPicture(getStdout(result)));
  }
}
