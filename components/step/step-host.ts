import type { ReactNode } from 'react';

/** What the screen that shows a step puts around it, and where the step's buttons lead. */
export interface StepHost {
  header: ReactNode;
  /** Shown above the step's title. */
  notice?: ReactNode;
  /** Replaces the name of the step's kind above its title. */
  label?: string;
  continueLabel: string;
  onContinue: () => void;
  /** Without it there is no "Previous step" button. */
  onBack?: () => void;
}
