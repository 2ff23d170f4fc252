import { editBetween, settleClash, type Edit, type Merges, type Values } from '@gig/core/edits';
import { Refusal } from '@gig/core/errors';
import { useState } from 'react';
import type { Clash, FieldWords } from './ClashChoice';

export interface Editing<Fields> {
  /** Sends what differs from the record as it was opened. It settles once that is stored, or nothing is left to send. */
  save: <Saved extends Partial<Fields>>(
    values: Saved,
    send: (edit: Edit<Saved>) => Promise<unknown>,
    /** In place of the record, where the form itself chooses which one is changed. */
    seen?: Fields,
  ) => Promise<void>;
  /** For the form's sheet, while the person chooses between their value and somebody else's. */
  clash: Clash | undefined;
}

/** The one way in which a form changes a record. `record` counts as it is when the form opens. */
export function useEdit<Fields extends object>(
  record: Fields,
  words: FieldWords<Fields>,
  merges?: Merges<Fields>,
): Editing<Fields> {
  const [opened] = useState(record);
  const [clash, setClash] = useState<Clash>();

  function askWhatToKeep(mine: Values, theirs: Values, refusal: Refusal): Promise<string[]> {
    return new Promise<string[]>((onSettle, reject) =>
      setClash({ mine, theirs, words: words as Clash['words'], onSettle, onBack: () => reject(refusal) }),
    ).finally(() => setClash(undefined));
  }

  async function deliver<Saved>(
    edit: Edit<Saved>,
    send: (edit: Edit<Saved>) => Promise<unknown>,
  ): Promise<void> {
    if (Object.keys(edit.seen ?? {}).length === 0) return;
    try {
      await send(edit);
    } catch (error) {
      if (!(error instanceof Refusal && error.theirs)) throw error;
      const kept = await askWhatToKeep(edit, error.theirs, error);
      await deliver(settleClash(edit, error.theirs, kept, merges), send);
    }
  }

  return {
    clash,
    save: (values, send, seen = opened) => deliver(editBetween(seen, values) as Edit<typeof values>, send),
  };
}
