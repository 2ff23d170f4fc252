import { MINUTE_MS } from '@gig/core/days';
import type { TimeEntry } from '@gig/core/time/schemas';
import { findGaps, overlaps, wholeMinute, type Span } from '@gig/core/time/spans';
import { dayIn, msBetween, type Instant } from '@gig/core/zone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Sheet } from '../../components/Sheet';
import { NotLoaded } from '../../components/states';
import { useZone } from '../../services/clock';
import { useRunningTimer, useWeek } from '../../services/time';
import { useMembership } from '../../stores/session';
import { EntrySheet } from './EntrySheet';
import { useWeekStart } from './weeks';

/** The walk from the gate to pressing Start is no part to log. */
const LEAST_GAP_MS = 5 * MINUTE_MS;

interface Props {
  shift: { inAt: Instant; outAt: Instant; branchId: string | null };
  onClose: () => void;
}

interface Part {
  kind: 'whole' | 'timer' | 'gap';
  span: Span;
  entry?: TimeEntry;
}

/** What of a shift is still to log: a running timer to stop, and whatever no entry covers. */
function partsToLog({ inAt, outAt }: Props['shift'], logged: TimeEntry[], timer: TimeEntry | null): Part[] {
  const shift = { start: wholeMinute(inAt), end: wholeMinute(outAt), breakMin: 0 };
  const stopped = timer && timer.start < shift.end ? [{ ...timer, end: shift.end }] : [];
  const covering = [...logged, ...stopped].filter((entry) => overlaps(shift, entry));
  if (covering.length === 0) return [{ kind: 'whole', span: shift }];
  const gaps = findGaps(shift, covering).filter(({ start, end }) => msBetween(start, end) >= LEAST_GAP_MS);
  return [
    ...stopped.map((span): Part => ({ kind: 'timer', span, entry: timer ?? undefined })),
    ...gaps.map((gap): Part => ({ kind: 'gap', span: { ...gap, breakMin: 0 } })),
  ];
}

function PartByPart({ shift, onClose, parts }: Props & { parts: Part[] }): ReactElement {
  const { t } = useTranslation();
  const { member, organisation } = useMembership();
  const [index, setIndex] = useState(0);
  const part = parts[index];
  const next = (): void => (index + 1 < parts.length ? setIndex(index + 1) : onClose());

  if (!part) {
    return (
      <Sheet
        title={t('time.shift.title')}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <Callout tone="success" message={t('time.shift.covered')} />
      </Sheet>
    );
  }
  const isOneOfMany = parts.length > 1;
  return (
    <EntrySheet
      key={index}
      person={member}
      date={dayIn(part.span.start, organisation.timeZone)}
      span={part.span}
      entry={part.entry}
      branchId={shift.branchId}
      title={t('time.shift.title')}
      subtitle={isOneOfMany ? t('time.shift.part', { part: index + 1, parts: parts.length }) : undefined}
      notice={part.kind === 'whole' ? undefined : t(`time.shift.${part.kind}`)}
      footer={isOneOfMany && <Button kind="plain" label={t('time.shift.skip')} onPress={next} />}
      onSaved={next}
      onClose={onClose}
    />
  );
}

/** The entry form, filled in from a shift. It never offers hours that are logged already. */
export function LogShiftSheet({ shift, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const week = useWeek(useWeekStart(dayIn(shift.inAt, useZone())));
  const timer = useRunningTimer();
  const found = week.data && timer !== undefined ? partsToLog(shift, week.data.around, timer) : undefined;
  // Found once: saving one part changes what is logged, which must not renumber the rest.
  const [parts, setParts] = useState(found);
  if (found && !parts) setParts(found);

  if (parts) return <PartByPart shift={shift} parts={parts} onClose={onClose} />;
  return (
    <Sheet title={t('time.shift.title')} onClose={onClose}>
      <NotLoaded error={week.error} retry={week.retry} />
    </Sheet>
  );
}
