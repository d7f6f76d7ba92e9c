import type { ScreenState } from './screen-state';

/** `npm run content:diagrams` captures every diagram; these show two in their lessons. */
export const DIAGRAM_STATES: Record<string, ScreenState> = {
  'diagram-cells': { performActions: (app) => app.openStep('slicing-strings/start-and-stop') },
  'diagram-flow': { performActions: (app) => app.openStep('else-and-elif/otherwise') },
};
