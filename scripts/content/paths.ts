import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/scripts/project-directory';

export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated/content');
