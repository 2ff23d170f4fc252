import { weekOf } from '@gig/core/orgs/weeks';
import { isUntouched } from '@gig/core/time/entries';
import type { TimeEntry } from '@gig/core/time/schemas';
import { overlaps, type DayPiece } from '@gig/core/time/spans';
import { inWeek } from '@gig/core/time/weeks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { formatMoment } from '../../../locales/format';
import { useMembership } from '../../../stores/session';

interface Props {
  /** What the typed times come to. */
  pieces: readonly DayPiece[];
  /** The entry that is being changed. */
  entry: TimeEntry | undefined;
  /** The person's entries around those times, and their running timer. */
  around: readonly TimeEntry[];
}

/** What saving these times will mean for the person's other hours. None of it stops the save. */
export function EntryWarnings({ pieces, entry, around }: Props): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const others = around.filter(({ groupId }) => groupId !== entry?.groupId);
  const newWeeks = pieces
    .map(({ day }) => weekOf(organisation, day))
    .filter((week) => !entry || inWeek([entry], week).length === 0);
  const beside = newWeeks.flatMap((week) => inWeek(others, week));
  const closed = (['approved', 'submitted'] as const).find((status) =>
    beside.some((other) => other.status === status),
  );
  const replaces = others.filter(isUntouched).some((draft) => pieces.some((piece) => overlaps(piece, draft)));
  const timer = others.find(({ start, end }) => end === null && pieces.some((piece) => piece.end > start));
  return (
    <>
      {closed && <Callout tone="warning" message={t(`time.form.weekIs.${closed}`)} />}
      {replaces && <Callout tone="info" message={t('time.form.replacesDraft')} />}
      {timer && (
        <Callout
          tone="warning"
          message={t('time.form.overTimer', { when: formatMoment(timer.start, timer.timeZone) })}
        />
      )}
    </>
  );
}
