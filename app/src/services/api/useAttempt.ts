import { useRef, useState } from 'react';
import { explain } from './http';

export interface Attempt {
  /** Does nothing while an earlier attempt is running, so a double tap acts once. */
  attempt: (work: () => Promise<unknown>) => Promise<void>;
  busy: boolean;
  /** Why the last attempt failed, in words. */
  error: string | null;
}

/** For a button's work, outside a form. */
export function useAttempt(onFailure?: (message: string) => void): Attempt {
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function attempt(work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setError(null);
    try {
      await work();
    } catch (failure) {
      const message = explain(failure);
      setError(message);
      if (onFailure) onFailure(message);
    }
    isRunning.current = false;
    setBusy(false);
  }

  return { attempt, busy, error };
}
