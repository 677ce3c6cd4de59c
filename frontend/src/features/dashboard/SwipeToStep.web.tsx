import type { PropsWithChildren, ReactNode } from 'react';

/** In a browser a sideways swipe is Back, so the arrows do the stepping. */
export function SwipeToStep({ children }: PropsWithChildren<{ onStep(steps: number): void }>): ReactNode {
  return children;
}
