import { useEffect, useState } from 'react';

export const HEAD_START_MS = 3000;

/** True once the screen that the person opened has had the network to itself. */
export function useHeadStartOver(): boolean {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOver;
}
