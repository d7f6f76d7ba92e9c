import type { AppDriver } from './app-driver';

/** Reports whether the caret's whole line is inside the editor's scroll view and the viewport. */
export function getCaretLine(app: AppDriver) {
  return app.getEditor().evaluate((textarea: HTMLTextAreaElement) => {
    const { lineHeight, paddingTop } = getComputedStyle(textarea);
    const caretOffset = textarea.selectionEnd;
    const lineIndex = textarea.value.slice(0, caretOffset).split('\n').length - 1;
    const top =
      textarea.getBoundingClientRect().top +
      parseFloat(paddingTop) +
      lineIndex * parseFloat(lineHeight);
    const bottom = top + parseFloat(lineHeight);
    const editorBounds = textarea.closest('[data-testid=editor-scroll-y]').getBoundingClientRect();
    return {
      caretOffset,
      isInEditor: top >= editorBounds.top && bottom <= editorBounds.bottom,
      isInViewport: top >= 0 && bottom <= innerHeight,
    };
  });
}
