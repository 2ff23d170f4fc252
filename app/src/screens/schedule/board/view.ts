import type { PlannedShift } from '@gig/core/calendar/shifts';
import type { DayRange } from '@gig/core/fields';
import type { PropsWithChildren, ReactNode } from 'react';
import type { FrameProps } from '../../../components/Screen';
import type { Loadable } from '../../../services/api';
import type { Plan, PlanBranch } from '../../../services/schedule/plan';
import type { TypedShift } from '../shift/shiftForm';

export interface PlanView {
  plan: Plan;
  /** Those in view. */
  branches: readonly PlanBranch[];
  range: DayRange;
  isMonth: boolean;
  onOpen: (shift: PlannedShift) => void;
  onAdd: (initial: TypedShift) => void;
}

/** What the desk's grid and the phone's day are both given. The children stand over the shifts. */
export interface PageProps extends PropsWithChildren {
  frame: FrameProps;
  view: Loadable<PlanView>;
  /** The button, while there are drafts. */
  publish: ReactNode;
  /** What to do first, while nothing is planned. */
  firstSteps: ReactNode;
}
