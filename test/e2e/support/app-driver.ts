import { expect, type Page } from '@playwright/test';

import { curriculum, loadLessonContent, loadSearchDocuments } from '@/services/curriculum';

/** Performs a learner's actions through the screens of the preview. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
  ) {}

  /** `query` holds the preview's `learner` and `fault` parameters. */
  async open(query = 'learner=onboarded') {
    await this.page.goto(`${this.previewUrl}/?${query}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens lower in the stack stay in the document, so this matches visible text only. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getEditor() {
    return this.page.getByRole('textbox', { name: /^(Code editor|Your code)$/ });
  }

  getOutput() {
    return this.page.getByRole('region', { name: 'Output', exact: true });
  }

  async press(...buttonNames) {
    for (const name of buttonNames) await this.getButton(name).click();
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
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

  async search(query) {
    await this.press('Search');
    await this.page.getByRole('searchbox').fill(query);
  }

  /** Opens `<lesson id>/<step id>` through Search and returns the step. */
  async openStep(stepId) {
    const lesson = curriculum.lessons.find(({ id }) => stepId.startsWith(`${id}/`));
    const step = loadLessonContent(lesson.id).steps.find(({ id }) => id === stepId);
    const { text } = loadSearchDocuments().find(
      (document) => document.stepId === stepId && document.kind === step.kind,
    );
    await this.search(`${step.title} ${text}`);
    await this.page
      .getByRole('button', { name: `· ${lesson.title}` })
      .first()
      .click();
    await expect(this.page.getByRole('heading', { name: step.title })).toBeVisible();
    return step;
  }

  /** Answers every step of the open lesson correctly, from its first step to Finish. */
  async finishLesson(lessonId) {
    for (const step of loadLessonContent(lessonId).steps) {
      if (step.kind === 'quiz') await this.answerQuiz(step.correctIndex);
      if (step.kind === 'exercise') await this.checkCode(step.solution);
      await this.press(/^(Continue|Finish)$/);
    }
  }
}
