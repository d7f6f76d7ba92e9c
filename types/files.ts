/** Locates one immutable file content in storage. Any number of programs can share it. */
export interface ContentReference {
  id: string;
  encoding: 'text' | 'base64';
  byteCount: number;
  chunkCount: number;
}

/** A file of a snippet or draft, other than main.py. */
export interface ProgramFile {
  /** Stays through typing and renaming. A replacement has a new one. */
  id: string;
  path: string;
  content: ContentReference;
  /** True from Keep until the learner types in the file: a successful run then replaces it. */
  isFollowingRuns: boolean;
}
