import { readFileSync } from 'node:fs';
import path from 'node:path';

export const SCRIPT_DIRECTORY = path.join(__dirname, 'python');

export function readScript(relativePath: string): string {
  return readFileSync(path.join(SCRIPT_DIRECTORY, relativePath), 'utf8');
}
