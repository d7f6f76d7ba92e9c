import { CAN_CODE, parse, tokenize, type CODE, type CONTROL_CODE } from '@ansi-tools/parser';

import type { OutputChunk } from '@/types/python';

import { applyGraphicRendition, type CharacterStyle } from './character-style';
import { ScreenBuffer, type ConsoleRow } from './screen-buffer';

/** The start of an unfinished sequence is parsed again with each write, so its length is bounded. */
const MAX_PENDING_SEQUENCE_LENGTH = 256;
/** Wrongly decoded text is full of these, and some would open a sequence that hides all the rest. */
const C1_CONTROL_CHARACTERS = /[\x80-\x9f]/g;
/** The parser would take the line break or half of the emoji that follows one as its command. */
const STRAY_ESCAPES = /\x1b[ -/]*(?=[^ -~\x1b])/g;
const CONTROL_CHARACTER_EXCEPT_NEWLINE = /([\x00-\x09\x0b-\x1f\x7f])/;

function isUnfinishedSequence({ type, raw }: CODE): boolean {
  return type !== 'TEXT' && tokenize(raw).pop()?.type !== 'FINAL';
}

/** An omitted parameter is 0. `38:2:<colour space>:r:g:b` is read as `38;2;r;g;b`. */
function parseParameters({ params, parameterGroups }: CONTROL_CODE): number[] {
  const parameters = parameterGroups?.flatMap((group) =>
    group.length === 6 ? [...group.slice(0, 2), ...group.slice(3)] : group,
  );
  return (parameters ?? params).map((parameter) => Math.max(0, parseInt(parameter, 10) || 0));
}

/** Interprets the control characters and escape sequences in a run's output. */
export class Terminal {
  private readonly screen = new ScreenBuffer();
  private style: CharacterStyle = { stream: 'stdout' };
  private savedCursor = { rowIndex: 0, column: 0 };
  private pendingSequence = '';

  /** Continues from the earlier writes, and returns all rows. */
  write(chunks: OutputChunk[]): ConsoleRow[] {
    chunks.forEach((chunk) => this.writeChunk(chunk));
    return this.screen.getRows();
  }

  private writeChunk({ stream, text }: OutputChunk): void {
    if (stream !== this.style.stream) this.style = { ...this.style, stream };
    const input = this.pendingSequence + text.replace(C1_CONTROL_CHARACTERS, '');
    const codes = parse(input.replace(STRAY_ESCAPES, CAN_CODE));
    this.pendingSequence = '';
    codes.forEach((code, index) => {
      if (index === codes.length - 1 && isUnfinishedSequence(code)) {
        this.pendingSequence = code.raw.slice(0, MAX_PENDING_SEQUENCE_LENGTH);
      } else if (code.type === 'TEXT') this.writeText(code.raw);
      else if (code.type === 'CSI') this.executeControlSequence(code);
      else if (code.type === 'ESC') this.executeEscapeSequence(code);
    });
  }

  private writeText(text: string): void {
    // The pattern's group puts each control character at an odd index.
    text.split(CONTROL_CHARACTER_EXCEPT_NEWLINE).forEach((part, index) => {
      if (index % 2 === 1) this.executeControlCharacter(part);
      else if (part !== '') this.writeLines(part.split('\n'));
    });
  }

  private writeLines(lines: string[]): void {
    lines.forEach((line, index) => {
      if (index > 0) this.screen.moveToNextLine();
      if (line !== '') this.screen.writeText(line, this.style);
    });
  }

  private executeControlCharacter(character: string): void {
    const { screen } = this;
    if (character === '\r') screen.column = 0;
    else if (character === '\b') screen.column = Math.max(0, screen.column - 1);
    else if (character === '\t') screen.moveToNextTabStop();
  }

  private executeEscapeSequence({ command }: CONTROL_CODE): void {
    if (command === '7') this.saveCursor();
    else if (command === '8') this.restoreCursor();
    else if (command === 'c') {
      this.screen.clear();
      this.style = { stream: this.style.stream };
    }
  }

  private executeControlSequence(code: CONTROL_CODE): void {
    const { screen } = this;
    const { rowIndex, column, homeRowIndex } = screen;
    const values = parseParameters(code);
    const count = values[0] || 1;
    switch (code.command) {
      case 'A':
        return screen.moveCursor(rowIndex - count, column);
      case 'B':
        return screen.moveCursor(rowIndex + count, column);
      case 'C':
        return screen.moveCursor(rowIndex, column + count);
      case 'D':
        return screen.moveCursor(rowIndex, column - count);
      case 'E':
        return screen.moveCursor(rowIndex + count, 0);
      case 'F':
        return screen.moveCursor(rowIndex - count, 0);
      case 'G':
        return screen.moveCursor(rowIndex, count - 1);
      case 'd':
        return screen.moveCursor(homeRowIndex + count - 1, column);
      case 'H':
      case 'f':
        return screen.moveCursor(homeRowIndex + count - 1, (values[1] || 1) - 1);
      case 'J':
        return this.eraseInDisplay(values[0] ?? 0);
      case 'K':
        return this.eraseInLine(values[0] ?? 0);
      case 's':
        return this.saveCursor();
      case 'u':
        return this.restoreCursor();
      case 'm':
        this.style = applyGraphicRendition(this.style, values);
    }
  }

  /** `mode` 0 erases from the cursor, 1 up to the cursor and 2 everything. */
  private eraseInLine(mode: number): void {
    const { screen } = this;
    if (mode === 0) screen.eraseRowEnd();
    else if (mode === 1) screen.eraseRowStart();
    else if (mode === 2) screen.eraseRows(screen.rowIndex, screen.rowIndex + 1);
  }

  private eraseInDisplay(mode: number): void {
    const { screen } = this;
    const isCursorAtHome = screen.rowIndex === screen.homeRowIndex && screen.column === 0;
    if (mode === 2 || (mode === 0 && isCursorAtHome)) return screen.clear();
    this.eraseInLine(mode);
    if (mode === 0) screen.eraseRows(screen.rowIndex + 1);
    else if (mode === 1) screen.eraseRows(screen.homeRowIndex, screen.rowIndex);
  }

  private saveCursor(): void {
    this.savedCursor = { rowIndex: this.screen.rowIndex, column: this.screen.column };
  }

  private restoreCursor(): void {
    this.screen.moveCursor(this.savedCursor.rowIndex, this.savedCursor.column);
  }
}

export function joinRows(rows: ConsoleRow[]): string {
  return rows
    .map((row) => row.segments.map(({ text }) => text).join('') + (row.isWrapped ? '' : '\n'))
    .join('');
}

/** The lines that the console shows once `chunks` are written, without their styles. */
export function getConsoleText(chunks: OutputChunk[]): string {
  return joinRows(new Terminal().write(chunks)).replace(/\n$/, '');
}
