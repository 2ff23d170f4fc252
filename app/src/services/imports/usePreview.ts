import type { ImportKind } from '@gig/core/imports/kinds';
import type { ImportChoices, ImportResult } from '@gig/core/imports/schemas';
import { useEffect, useRef, useState } from 'react';
import { previewImport, type ImportFile } from './imports';

export interface Preview {
  /** The last that came, which stays in view while the next is on its way. */
  result: ImportResult | undefined;
  error: Error | null;
  /** What is shown is not yet the answer to the present choices. */
  isChecking: boolean;
}

/** Asks again for each new `choices` object, one request at a time, so quick answers do not pile uploads up. */
export function usePreview(kind: ImportKind, file: ImportFile, choices: ImportChoices): Preview {
  const [last, setLast] = useState<Omit<Preview, 'isChecking'> & { choices: ImportChoices }>();
  const turn = useRef(Promise.resolve());

  useEffect(() => {
    let isWanted = true;
    turn.current = turn.current.then(async () => {
      if (!isWanted) return;
      await previewImport(kind, file, choices).then(
        (result) => setLast({ choices, result, error: null }),
        (error: Error) => setLast((before) => ({ choices, result: before?.result, error })),
      );
    });
    return () => {
      isWanted = false;
    };
  }, [kind, file, choices]);

  const isChecking = last?.choices !== choices;
  return { result: last?.result, error: isChecking ? null : last.error, isChecking };
}
