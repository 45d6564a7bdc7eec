import { useEffect, useRef, useState } from 'react';

const BETWEEN_TURNS_MS = 800;
const CATCHING_UP_MS = 250;
const ONE_ROUND = 3;

/**
 * How many of `total` items to show. A round's turns are written at the same time and so arrive together;
 * this lets them in one after another. What was there at the start (`atOpening`) shows at once.
 */
export function useReveal(total: number) {
  const [atOpening] = useState(total);
  const [revealed, setRevealed] = useState(total);
  const lastRevealAt = useRef(0);

  useEffect(() => {
    if (revealed >= total) return;
    const pause = total - revealed > ONE_ROUND ? CATCHING_UP_MS : BETWEEN_TURNS_MS;
    const timer = setTimeout(
      () => {
        lastRevealAt.current = performance.now();
        setRevealed(revealed + 1);
      },
      Math.max(0, lastRevealAt.current + pause - performance.now()),
    );
    return () => clearTimeout(timer);
  }, [revealed, total]);

  return { revealed, atOpening };
}
