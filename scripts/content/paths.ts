import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/scripts/project-directory';

export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated/content');

export function isWithinPath(filePath: string, selectedPath: string): boolean {
  return filePath === selectedPath || filePath.startsWith(selectedPath + path.sep);
}
