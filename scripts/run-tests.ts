// `npm test` after the build. .ci/run adds the other browser flows and the sweeps.
import { concurrently } from 'concurrently';

/** The commands of one stage run concurrently, one per core. The slowest are listed first. */
const STAGES: Record<string, string>[] = [
  {
    runtime: 'npm run test:runtime',
    ios: 'jest --maxWorkers 2 --selectProjects ios',
    content: 'npm run content:check -- --one-seed content/courses content/examples',
    lint: 'npm run lint',
    android: 'jest --runInBand --filter ./test/support/android-filter.js --selectProjects android',
    unit: 'jest --runInBand --selectProjects unit',
    preview: 'tsx scripts/preview/build-preview.ts',
    types: 'npm run typecheck',
    format: 'npm run format:check',
  },
  { acceptance: 'playwright test --project=e2e --grep acceptance' },
];

async function runStages(): Promise<void> {
  for (const stage of STAGES) {
    const commands = Object.entries(stage).map(([name, command]) => ({ name, command }));
    await concurrently(commands, { maxProcesses: '100%', group: true, timings: true }).result;
  }
}

// concurrently has already printed each failed command's output and exit code.
runStages().catch(() => (process.exitCode = 1));
