import { useState } from 'react';

export interface OverlayController<Content> {
  /** Kept after closing, so that the overlay has something to show while it animates out. */
  content: Content | null;
  isVisible: boolean;
  open: (content: Content) => void;
  close: () => void;
}

/** The state of a sheet or dialog. */
export function useOverlay<Content = void>(): OverlayController<Content> {
  const [content, setContent] = useState<Content | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  return {
    content,
    isVisible,
    open: (nextContent) => {
      setContent(nextContent);
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
  };
}
