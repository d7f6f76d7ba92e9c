import type { CandidateEdit, FixWording } from '@/types/fixes';

import type { FixSite } from './fix-site';

/** A kind of typing mistake, and the edits that could undo it. */
export interface MistakeKind {
  /** Replaces an explanation that does not describe this mistake. */
  wording: FixWording;
  /** The titles of the explanations that describe this mistake. */
  agreeingTitles?: string[];
  /** The only other explanations that this mistake can cause. When absent, it can cause any. */
  symptomTitles?: string[];
  /** True when the earlier of two equally plausible edits wins. Otherwise neither is offered. */
  isOrdered?: boolean;
  listEdits: (site: FixSite) => CandidateEdit[];
}
