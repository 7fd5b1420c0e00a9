// Renders again twice a second, to show the stand-ins' changing state.

import { useEffect, useReducer } from 'react';

export function usePolling(): void {
  const [, incrementRenderCount] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(incrementRenderCount, 500);
    return () => clearInterval(timer);
  }, []);
}
