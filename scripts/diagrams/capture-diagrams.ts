import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';
import chunk from 'lodash/chunk';

import { FONTS } from '@/constants/theme';
import { formatIssue } from '@/scripts/content/content-issue';
import { evaluateDiagrams } from '@/scripts/content/diagram/evaluate-diagrams';
import { PROJECT_DIRECTORY } from '@/scripts/project-directory';
import { resolveArgumentPath } from '@/scripts/resolve-argument-path';
import { launchChromium } from '@/scripts/runtime/chromium';

import { selectFences } from './select-fences';
import type { NamedDiagram } from './sheet-page';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/diagrams');
const DIAGRAMS_PER_SHEET = 6;
const FONT_FILES = {
  [FONTS.code]: '@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf',
  [FONTS.regular]: '@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf',
};

async function bundlePage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'sheet-page.tsx')],
    bundle: true,
    write: false,
    globalName: 'sheetPage',
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    define: { 'process.env.NODE_ENV': '"production"', __DEV__: 'false', global: 'window' },
  });
  return outputFiles.map((file) => file.text).join('');
}

function createFontCss(): string {
  return Object.entries(FONT_FILES)
    .map(([family, file]) => {
      const data = readFileSync(require.resolve(file), 'base64');
      return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${data}); }`;
    })
    .join('\n');
}

/** Runs in the page. */
function findOverflows(images: Element[]): string[] {
  return images.flatMap((image) => {
    const name = image.closest('[role=group]')?.ariaLabel;
    const messages = [...image.querySelectorAll('[dir]')]
      .filter((label) => label.scrollHeight > label.clientHeight + 2)
      .map((label) => `${name}: label "${label.textContent}" does not fit its line`);
    const scroller = image.closest('[tabindex]');
    if (scroller && scroller.scrollWidth > scroller.clientWidth + 1) {
      messages.push(
        `${name}: width is ${scroller.scrollWidth} pt in a ${scroller.clientWidth} pt card`,
      );
    }
    return messages;
  });
}

/** Writes the sheets, and returns the overflows on them. */
async function captureSheets(diagrams: NamedDiagram[]): Promise<string[]> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const messages: string[] = [];
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({
      viewport: { width: 1280, height: 1600 },
      deviceScaleFactor: 1.5,
    });
    await page.setContent('<body style="margin: 0"></body>');
    await page.addStyleTag({ content: createFontCss() });
    await page.evaluate('Promise.all([...document.fonts].map((font) => font.load()))');
    await page.addScriptTag({ content: await bundlePage() });
    for (const [index, sheet] of chunk(diagrams, DIAGRAMS_PER_SHEET).entries()) {
      await page.evaluate(`
        document.body.innerHTML = '<div></div>';
        sheetPage.renderSheet(${JSON.stringify(sheet)}, document.body.firstChild);
      `);
      const outputPath = path.join(OUTPUT_DIRECTORY, `sheet-${index + 1}.png`);
      await page.getByTestId('sheet').screenshot({ path: outputPath });
      messages.push(...(await page.locator('[role=img]').evaluateAll(findOverflows)));
      console.log(`${outputPath}: ${sheet.map(({ name }) => name).join('; ')}`);
    }
  } finally {
    await browser.close();
  }
  return [...new Set(messages)];
}

async function main(): Promise<void> {
  const { fences, issues } = selectFences(process.argv.slice(2).map(resolveArgumentPath));
  issues.push(...(await evaluateDiagrams(fences)));
  const diagrams = fences.flatMap(({ filePath, location, block: { diagram } }) =>
    diagram ? { name: `${path.parse(filePath).name}, ${location}`, diagram } : [],
  );
  const messages = [...issues.map(formatIssue), ...(await captureSheets(diagrams))];
  for (const message of messages) console.error(message);
  console.log(`diagrams: ${diagrams.length}, issues: ${messages.length}`);
  if (messages.length > 0 || diagrams.length === 0) process.exitCode = 1;
}

void main();
