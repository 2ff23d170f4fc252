import type { PlannedShift } from '@gig/core/calendar/shifts';
import { useLayoutEffect, useRef, useState } from 'react';
import type { Placing } from '../board/usePlacing';
import type { PlanView } from '../board/view';
import { blankShift, type Spot } from '../shift/shiftForm';
import type { Command } from './surfaceProps';

/** What the next press on a day puts there. A named shift is the one of that name at the day's own branch. */
export type Held = { kind: 'named'; name: string } | { kind: 'cut' | 'copy'; shift: PlannedShift };

export interface HandMoves {
  /** Each takes the shift that lies there, if one does. */
  press: (spot: Spot, shift?: PlannedShift) => void;
  command: (command: Command, spot: Spot, shift?: PlannedShift) => void;
  drag: (shift: PlannedShift) => void;
  drop: (spot: Spot, isCopy: boolean) => void;
}

export interface Hand {
  held: Held | undefined;
  hold: (held: Held | undefined) => void;
  /** Always the same object, so that a row which is not drawn again still acts on what is held now. */
  moves: HandMoves;
}

/** Turns the grid's taps, keys and drags into changes. `askToDelete` is for a shift that somebody was told of. */
export function useHand(
  view: PlanView | undefined,
  placing: Placing,
  askToDelete: (shift: PlannedShift) => void,
): Hand {
  const [held, setHeld] = useState<Held>();
  const dragged = useRef<PlannedShift>(undefined);

  function hold(next: Held | undefined): void {
    placing.dismiss();
    setHeld(next);
  }

  function putDown(what: Held, spot: Spot): void {
    if (what.kind === 'named') {
      const template = spot.branch.templates.find(({ name }) => name === what.name);
      if (template) placing.place(template, spot);
      else view?.onAdd(blankShift(spot));
    } else if (what.kind === 'copy') placing.copy(what.shift, spot);
    else {
      placing.move(what.shift, spot);
      setHeld(undefined);
    }
  }

  const moves: HandMoves = {
    press(spot, shift) {
      if (held) putDown(held, spot);
      else if (shift) view?.onOpen(shift);
      else view?.onAdd(blankShift(spot));
    },
    command(command, spot, shift) {
      if (command === 'paste') return held && putDown(held, spot);
      if (!shift) return;
      if (command !== 'delete') hold({ kind: command, shift });
      else if (shift.published) askToDelete(shift);
      else placing.deleteDraft(shift);
    },
    drag(shift) {
      dragged.current = shift;
    },
    drop(spot, isCopy) {
      if (dragged.current) (isCopy ? placing.copy : placing.move)(dragged.current, spot);
      dragged.current = undefined;
    },
  };
  const latest = useRef(moves);
  useLayoutEffect(() => {
    latest.current = moves;
  });
  const [lasting] = useState<HandMoves>(() => ({
    press: (...what) => latest.current.press(...what),
    command: (...what) => latest.current.command(...what),
    drag: (...what) => latest.current.drag(...what),
    drop: (...what) => latest.current.drop(...what),
  }));
  return { held, hold, moves: lasting };
}
