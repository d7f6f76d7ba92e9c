import { MAX_OUTPUT_CHARACTERS, MAX_OUTPUT_LINES } from '@/constants/limits';

/** Counts a run's output against the line and character limits. */
export class OutputLimiter {
  private newlineCount = 0;
  private characterCount = 0;

  /** Returns the longest prefix of `text` that is within both limits, and counts it. */
  takeAllowedText(text: string): string {
    let length = 0;
    for (const character of text) {
      if (this.newlineCount === MAX_OUTPUT_LINES) break;
      if (this.characterCount === MAX_OUTPUT_CHARACTERS) break;
      if (character === '\n') this.newlineCount++;
      this.characterCount++;
      length += character.length;
    }
    return text.slice(0, length);
  }
}
