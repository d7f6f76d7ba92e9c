import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const CONTENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'content');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'generated/content');
