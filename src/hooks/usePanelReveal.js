import { useEffect, useRef, useState } from 'react';
import { useMotionAllowed } from './useMotion';

// Where the sentence starts, below the skill's name.
const SENTENCE_LOST_AFTER = 44;

/** Scrolls each showing to its top and its answer panel into view, and tells when that hides the sentence. */
export function usePanelReveal(showing) {
  const animated = useMotionAllowed();
  const scroll = useRef(null);
  const viewportHeight = useRef(0);
  const [hiddenShowing, setHiddenShowing] = useState(null);

  useEffect(() => {
    scroll.current.scrollTo({ y: 0, animated: false });
  }, [showing]);

  function onLayout({ nativeEvent: { layout } }) {
    viewportHeight.current = layout.height;
  }

  function onPanelLayout({ nativeEvent: { layout } }) {
    const overflow = layout.y + layout.height - viewportHeight.current;
    if (overflow > SENTENCE_LOST_AFTER) setHiddenShowing(showing);
    if (overflow <= 0) return;
    // Android would cut a scroll in this same frame short, at the old height.
    requestAnimationFrame(() =>
      scroll.current?.scrollTo({ y: Math.min(overflow, layout.y), animated }),
    );
  }

  return {
    scrollProps: { ref: scroll, onLayout },
    onPanelLayout,
    isSentenceHidden: hiddenShowing === showing,
  };
}
