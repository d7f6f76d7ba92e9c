import { expect, type Page } from '@playwright/test';

import { curriculum, loadSearchDocuments } from '@/services/curriculum';
import {
  getStep,
  listAnswerTaps,
  listSteps,
  listStepsBefore,
} from '@/test/support/bundled-lessons';

const BACKGROUND_COLORS = { light: 'rgb(240, 246, 255)', dark: 'rgb(11, 20, 48)' };
/** Longer than the delay of `useDelayedFlag`. */
const QUIET_PERIOD_MS = 300;

/** Performs a learner's actions through the screens of the preview. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
    private readonly defaultQuery: string,
  ) {}

  /** `query` holds the preview's URL parameters, which override those of `defaultQuery`. */
  async open(query = 'learner=onboarded') {
    await this.page.goto(`${this.previewUrl}/?${query}&${this.defaultQuery}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Force quits and reopens the app. */
  async restart() {
    await this.page.reload();
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Switches the simulated fault without a reload; `null` ends it. */
  async setFault(faultName) {
    const url = `/?fault=${faultName ?? ''}&${this.defaultQuery}`;
    await this.page.evaluate((newUrl) => history.replaceState(null, '', newUrl), url);
  }

  /** Resolves once the images have loaded and the document has stopped changing. */
  async waitUntilSettled() {
    await this.page.waitForFunction(() => [...document.images].every((image) => image.complete));
    await this.page.evaluate(
      (quietPeriodMs) =>
        new Promise((resolve) => {
          let timer = setTimeout(resolve, quietPeriodMs);
          new MutationObserver(() => {
            clearTimeout(timer);
            timer = setTimeout(resolve, quietPeriodMs);
          }).observe(document, { subtree: true, childList: true, attributes: true });
        }),
      QUIET_PERIOD_MS,
    );
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getGroup(name) {
    return this.page.getByRole('group', { name, exact: true });
  }

  getRadio(name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getProgressBar(name) {
    return this.page.getByRole('progressbar', { name, exact: true });
  }

  /** Screens lower in the stack stay in the document, so this matches visible text only. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getEditor() {
    return this.page.getByRole('textbox', { name: /^(Code editor|Your code)$/ });
  }

  getShellEntry() {
    return this.page.getByRole('textbox', { name: 'Shell entry' });
  }

  getOutput() {
    return this.page.getByRole('region', { name: 'Output', exact: true });
  }

  /** A console row that consists of exactly `text`. */
  getOutputLine(text) {
    return this.getOutput().getByText(text, { exact: true });
  }

  async press(...buttonNames) {
    for (const name of buttonNames) await this.getButton(name).click();
  }

  /** A sheet or dialog traps the focus until it has animated out, so this waits for that. */
  async closeOverlay(buttonName = 'Close') {
    await this.press(buttonName);
    await expect(this.page.locator('[aria-modal]')).toHaveCount(0);
  }

  /** From now on, closes each full-screen celebration that would block an action. */
  async dismissCelebrations() {
    await this.page.addLocatorHandler(this.getButton('Keep going'), (button) => button.click(), {
      noWaitAfter: true,
    });
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async openPlayground(query?: string) {
    await this.open(query);
    await this.openTab('Playground');
  }

  async openSettings() {
    await this.openTab('Profile');
    await this.press('Settings');
  }

  /** Sends one key event per character, at the caret. */
  async typeCode(keys) {
    await this.getEditor().pressSequentially(keys);
  }

  /** Inserts `text` at the caret in one input event, as a paste does. */
  async pasteCode(text) {
    await this.getEditor().focus();
    await this.page.keyboard.insertText(text);
  }

  async submitTitle(title) {
    await this.page.getByRole('textbox', { name: 'Title' }).fill(title);
    await this.press('Save');
    await expect(this.getButton('Save')).toBeHidden();
  }

  async saveSnippet(title, code) {
    await this.getEditor().fill(code);
    await this.press('Hide keyboard', 'Save snippet');
    await this.submitTitle(title);
  }

  async importFile(name, content) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press('Add a file or arguments', /^Import a file/);
    await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
  }

  /** Creates the module and returns to main.py. */
  async addModule(name, code) {
    await this.press('Add a file or arguments', /^New module/);
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.closeOverlay('Create');
    await this.page.getByRole('textbox', { name: `Code of ${name}.py` }).fill(code);
    await this.press('Hide keyboard');
    await this.openTab('main.py');
  }

  async runCode(code) {
    await this.getEditor().fill(code);
    await this.press('Run');
  }

  async checkCode(code) {
    await this.getEditor().fill(code);
    await this.press('Check');
  }

  async submitInput(line) {
    await expect(this.getOutput()).toContainText('Waiting for you');
    await this.page.getByRole('textbox', { name: 'Your answer' }).fill(line);
    await this.press('Send answer');
  }

  async answerQuiz(choiceIndex) {
    await this.page.getByRole('radio').nth(choiceIndex).click();
    await this.press('Check');
  }

  async answerQuizCorrectly(quiz) {
    for (const { group, role, name, index = 0 } of listAnswerTaps(quiz)) {
      const scope = group ? this.page.getByLabel(group, { exact: true }) : this.page;
      await scope.getByRole(role, { name, exact: true }).nth(index).click();
    }
  }

  /** Reveals and grades one card per grade. */
  async gradeCards(...grades) {
    for (const grade of grades) await this.press('Show answer', new RegExp(`^${grade}`));
  }

  /** Restarts first, so that it works from any screen and reads the stored total. */
  async expectTotalXp(totalXp) {
    await this.restart();
    await this.openTab('Profile');
    await expect(this.getGroup(/ total XP$/)).toHaveAccessibleName(`${totalXp} total XP`);
  }

  async expectTheme(colorScheme) {
    await expect(this.page.locator('body')).toHaveCSS(
      'background-color',
      BACKGROUND_COLORS[colorScheme],
    );
  }

  async search(query) {
    await this.press('Search');
    await this.page.getByRole('searchbox').fill(query);
  }

  /** Opens `<lesson id>/<step id>` through Search and returns the step. */
  async openStep(stepId) {
    const lesson = curriculum.lessons.find(({ id }) => stepId.startsWith(`${id}/`));
    const step = getStep(stepId);
    const { text } = loadSearchDocuments().find(
      ({ kind, target }) =>
        kind === step.kind && target.type === 'step' && target.stepId === stepId,
    );
    await this.search(`${step.title} ${text}`);
    await this.page
      .getByRole('button', { name: `· ${lesson.title}` })
      .filter({ has: this.page.getByText(step.title, { exact: true }) })
      .first()
      .click();
    await expect(this.page.getByRole('heading', { name: step.title })).toBeVisible();
    return step;
  }

  /** Opens it through Search. */
  async openChallenge({ title, topic }) {
    await this.search(`${title} ${topic}`);
    await this.getButton(/Challenge · /)
      .filter({ hasText: title })
      .first()
      .click();
    await expect(this.getHeading(title)).toBeVisible();
  }

  /** From Home of a learner without progress to the Lesson complete screen. */
  async finishFirstLesson() {
    await this.press('Start Python Basics');
    await this.finishLesson('first-program');
  }

  /** Answers every step of the open lesson correctly, from its first step to Finish. */
  async finishLesson(lessonId) {
    await this.completeSteps(listSteps(lessonId));
  }

  /** Answers every step of the open lesson correctly, from its first step up to `stepId`. */
  async advanceToStep(stepId) {
    await this.completeSteps(listStepsBefore(stepId));
  }

  async completeSteps(steps) {
    for (const step of steps) {
      if (step.kind === 'quiz') await this.answerQuizCorrectly(step);
      if (step.kind === 'exercise') await this.checkCode(step.solution);
      await this.press(/^(Continue|Finish)$/);
    }
  }
}
