import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/scripts/project-directory';
import { curriculum, loadLessonContent } from '@/services/curriculum';
import { loadLicenses } from '@/services/licenses';

import { createTemporaryDirectory, runReleaseCommand } from './run-expo';

// The Hermes compiler has no binary for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

// An ASCII string without escapes has the same bytes in JSON, JavaScript and Hermes bytecode.
const PLAIN_STRING_VALUE = /(?<=":")[A-Za-z ,.]{30,}(?=")/g;

describe.each(['android', 'ios'])('%s export', (platform) => {
  const outputDirectory = createTemporaryDirectory();
  let bundle;
  let modulePaths;
  let assets;

  function readOutputFile(relativePath) {
    return fs.readFileSync(path.join(outputDirectory, relativePath));
  }

  beforeAll(() => {
    const flags = ['--source-maps', '--dump-assetmap', '--output-dir', outputDirectory];
    if (!canCompileBytecode) flags.push('--no-bytecode');
    runReleaseCommand(['export', '--platform', platform, ...flags], PROJECT_DIRECTORY);

    const bundlePath = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
    bundle = readOutputFile(bundlePath);
    modulePaths = JSON.parse(readOutputFile(`${bundlePath}.map`)).sources;
    assets = Object.values(JSON.parse(readOutputFile('assetmap.json')));
  }, 900_000);

  it.each(['bootstrap.zip', 'interpreter.bin', 'stdlib.zip', 'worker.bin'])(
    'contains %s unchanged',
    (fileName) => {
      const { fileHashes } = assets.find(({ name, type }) => `${name}.${type}` === fileName);
      const builtFile = fs.readFileSync(
        path.join(PROJECT_DIRECTORY, 'generated/runtime', fileName),
      );
      expect(readOutputFile(`assets/${fileHashes[0]}`).equals(builtFile)).toBe(true);
    },
  );

  it('contains the text of the lessons', () => {
    const contentJson = JSON.stringify(curriculum.lessons.map(({ id }) => loadLessonContent(id)));
    const sentences = contentJson.match(PLAIN_STRING_VALUE);
    expect(sentences.length).toBeGreaterThan(curriculum.lessons.length);
    expect(sentences.filter((sentence) => !bundle.includes(sentence))).toEqual([]);
  });

  it('contains only the five fonts and Ionicons', () => {
    const fonts = assets.filter(({ type }) => ['ttf', 'otf'].includes(type));
    expect(fonts.map(({ name }) => name).sort()).toEqual([
      'IBMPlexMono_500Medium',
      'IBMPlexMono_700Bold',
      'Ionicons',
      'Rubik_400Regular',
      'Rubik_700Bold',
      'Rubik_800ExtraBold',
    ]);
  });

  it('contains the device services and no module from dev/, test/ or scripts/', () => {
    expect(modulePaths).toContain('/services/device-reminders.ts');
    expect(modulePaths.filter((modulePath) => /^\/(dev|test|scripts)\//.test(modulePath))).toEqual(
      [],
    );
  });

  it('contains no package that is missing from the licence list', () => {
    const bundledNames = new Set(
      modulePaths.flatMap(
        (modulePath) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ?? [],
      ),
    );
    const listedNames = loadLicenses().map(({ name }) => name);
    expect(bundledNames).toContain('react-native');
    expect([...bundledNames].filter((name) => !listedNames.includes(name))).toEqual([]);
  });
});
