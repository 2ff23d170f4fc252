import { sumMinutes } from '@gig/core/time/entries';
import type { TimeEntry } from '@gig/core/time/schemas';
import { wholeMinute } from '@gig/core/time/spans';
import { useTranslation } from 'react-i18next';
import { showFailure, showToast } from '../../../components/Toast';
import { formatHours } from '../../../locales/format';
import { go } from '../../../navigation/go';
import { useAttempt } from '../../../services/api/useAttempt';
import { now, useZone } from '../../../services/clock';
import { useRunningTimer, useWeek } from '../../../services/time/queries';
import { previewEntry } from '../../../services/time/overlay';
import { startTimer, stopTimer } from '../../../services/time/writes';
import { useWeekStart } from '../weeks';

/** Start and Stop take each other's place, so the second tap of a double tap must find neither ready. */
const SETTLE_MS = 600;

export interface Timer {
  running: TimeEntry | null;
  busy: boolean;
  /** Stops the running timer first, on the same minute. */
  start: (taskId?: string) => void;
  stop: () => void;
}

export function useTimer(): Timer {
  const { t } = useTranslation();
  const zone = useZone();
  const running = useRunningTimer();
  const week = useWeek(useWeekStart(running?.day), undefined, !!running);
  const { attempt, busy } = useAttempt(showFailure);

  async function stopAt(end: string): Promise<void> {
    if (!running) return;
    await stopTimer(running, end);
    const pieces = previewEntry({ ...running, end }, week.data?.around ?? [], true);
    if (pieces.length === 0) return showToast({ title: t('time.timer.dropped'), tone: 'info' });
    if (!pieces[0]?.held)
      return showToast({ title: t('time.form.saved', { hours: formatHours(sumMinutes(pieces)) }) });
    showToast({
      title: t('time.week.held'),
      message: t('time.week.heldHelp'),
      tone: 'warning',
      onPress: () => go('time.main', { week: running.day }),
    });
  }

  function press(work: (minute: string) => Promise<void>): void {
    void attempt(async () => {
      await work(wholeMinute(now()));
      await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
    });
  }

  return {
    running: running ?? null,
    busy: busy || running === undefined,
    start: (taskId) => press((minute) => stopAt(minute).then(() => startTimer(zone, minute, taskId))),
    stop: () => press(stopAt),
  };
}
