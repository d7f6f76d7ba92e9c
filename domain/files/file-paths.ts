export const MAIN_PATH = 'main.py';

const MAX_TYPED_PATH_LENGTH = 100;
const IDENTIFIER = /^[\p{L}_][\p{L}\p{N}_]*$/u;
const TABLE_EXTENSIONS = ['.csv', '.tsv', '.tab', '.psv'];
const PICTURE_MEDIA_TYPES: Partial<Record<string, string>> = {
  '.bmp': 'image/bmp',
  '.gif': 'image/gif',
  '.heic': 'image/heic',
  '.jpeg': 'image/jpeg',
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.webp': 'image/webp',
};

/** "data/bank.csv" gives "data/bank" and ".csv". */
export function splitExtension(path: string): [stem: string, extension: string] {
  const extension = /\.[^./]+$/.exec(path)?.[0] ?? '';
  return [path.slice(0, path.length - extension.length), extension];
}

function getExtension(path: string): string {
  return splitExtension(path)[1].toLowerCase();
}

export function isSourcePath(path: string): boolean {
  return getExtension(path) === '.py';
}

export function isTablePath(path: string): boolean {
  return TABLE_EXTENSIONS.includes(getExtension(path));
}

export function getPictureMediaType(path: string): string | undefined {
  return PICTURE_MEDIA_TYPES[getExtension(path)];
}

/** NFC, because iOS reports "é" in a name as two code points and the keyboard types one. */
export function normalizePath(name: string): string {
  return name.normalize('NFC').trim();
}

/** Returns main.py or the one of `paths` that equals `path`, contains it or is contained in it. */
export function findConflictingPath(path: string, paths: string[]): string | undefined {
  return [MAIN_PATH, ...paths].find(
    (other) => other === path || other.startsWith(`${path}/`) || path.startsWith(`${other}/`),
  );
}

/** Returns `path`, or else "bank_2.csv", "bank_3.csv" and so on. */
export function chooseUnusedPath(path: string, paths: string[]): string {
  const [stem, extension] = splitExtension(path);
  let candidate = path;
  for (let suffix = 2; findConflictingPath(candidate, paths); suffix++) {
    candidate = `${stem}_${suffix}${extension}`;
  }
  return candidate;
}

/** Returns the message to show, or null when a file can be given the normalised `path`. */
export function validatePath(path: string, otherPaths: string[]): string | null {
  if (path === '') return 'Type a name, such as helpers.py or notes.txt.';
  if (path.length > MAX_TYPED_PATH_LENGTH) {
    return `A name can have up to ${MAX_TYPED_PATH_LENGTH} characters.`;
  }
  if (path.includes('\\') || path.split('/').some((segment) => /^\.{0,2}$/.test(segment))) {
    return 'Use a name like notes.txt, or data/notes.txt for a file in a folder.';
  }
  const conflictingPath = findConflictingPath(path, otherPaths);
  if (conflictingPath) return `This program already has ${conflictingPath}.`;

  const [stem, extension] = splitExtension(path);
  const isImportable =
    extension === '.py' && stem.split('/').every((name) => IDENTIFIER.test(name));
  return isSourcePath(path) && !isImportable
    ? 'Python couldn’t import that name. Start with a letter, use only letters, digits and _, and end with .py.'
    : null;
}
