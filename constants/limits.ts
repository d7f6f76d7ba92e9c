export const RUN_TIMEOUT_MS = 5_000;
export const MAX_OUTPUT_LINES = 10_000;
export const MAX_OUTPUT_CHARACTERS = 1_000_000;
export const MAX_OUTPUT_FILES = 50;
export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_TRACE_STEPS = 2_000;

export const MAX_CODE_LENGTH = 50_000;
export const MAX_SNIPPET_TITLE_LENGTH = 60;

export const MAX_ARGUMENT_TEXT_LENGTH = 1_000;
export const MAX_PROGRAM_BYTES = 10 * 1024 * 1024;
/** Not counting main.py. */
export const MAX_PROGRAM_FILES = 20;
/** `MAX_CODE_LENGTH` code units and a byte-order mark, at three bytes each. */
export const MAX_EDITABLE_FILE_BYTES = (MAX_CODE_LENGTH + 1) * 3;

export const MIN_CODE_FONT_SIZE = 12;
export const MAX_CODE_FONT_SIZE = 22;
export const DEFAULT_CODE_FONT_SIZE = 15;

/** The oldest Chrome and Android System WebView that Pyodide supports. */
export const MIN_CHROME_VERSION = 112;
