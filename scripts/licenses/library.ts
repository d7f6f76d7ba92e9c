import fs from 'node:fs';
import path from 'node:path';

import type { License } from '@/services/licenses';

export type Library = Omit<License, 'id'>;

/** Reads a committed copy of a licence that no installed package contains. */
export function readVendoredText(baseName: string): string {
  return fs.readFileSync(path.join(__dirname, 'texts', `${baseName}.txt`), 'utf8');
}
