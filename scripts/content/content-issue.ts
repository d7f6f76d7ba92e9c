import path from 'node:path';

export interface ContentIssue {
  filePath: string;
  /** The part of the file, such as `step "look-up"`; absent when the issue concerns all of it. */
  location?: string;
  message: string;
}

export function formatIssue({ filePath, location, message }: ContentIssue): string {
  return [path.relative(process.cwd(), filePath), location, message].filter(Boolean).join(': ');
}

export function createIssues(
  { filePath, location }: Omit<ContentIssue, 'message'>,
  messages: string[],
): ContentIssue[] {
  return messages.map((message) => ({ filePath, location, message }));
}
