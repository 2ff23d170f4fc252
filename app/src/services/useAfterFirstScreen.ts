import { useEffect, useState } from 'react';

export const FIRST_SCREEN_MS = 3000;

/** True once the screen that the person opened has had the network to itself. */
export function useAfterFirstScreen(): boolean {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOver;
}
