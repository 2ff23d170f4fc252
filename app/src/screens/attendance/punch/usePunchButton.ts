import { isLongShift } from '@gig/core/attendance/longShift';
import { msBetween, plusMs } from '@gig/core/zone';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { guardPress } from '../../../components/tapGuard';
import { showFailure } from '../../../components/Toast';
import { go } from '../../../navigation/go';
import { useAttempt } from '../../../services/api/useAttempt';
import { makePunch, usePunchPhase, type OwnAttendance } from '../../../services/attendance/punches';
import { now, useZone } from '../../../services/clock';
import type { LocationProblem } from '../../../services/device/locationResult';
import type { Question } from './LongShiftQuestion';

export type Trouble = LocationProblem | 'approximate';

export interface PunchButton {
  label: string;
  icon: IconName;
  onPress: () => void;
  busy: boolean;
  disabled: boolean;
  /** What went wrong with the last press, until there is a later punch on any screen or device. */
  trouble: Trouble | null;
  /** To be asked before the check-out goes ahead. */
  question: Question | null;
}

const standingAfter = (recordId: string | undefined, isIn: boolean): string => `${recordId} ${isIn}`;

const TURN_MS = 600;

/** True just after news from elsewhere has turned the button round, when a finger may be on its way to the old one. */
function useHasJustTurned(isIn: boolean): boolean {
  const [wasIn, setWasIn] = useState(isIn);
  useEffect(() => {
    const timer = setTimeout(() => setWasIn(isIn), TURN_MS);
    return () => clearTimeout(timer);
  }, [isIn]);
  return wasIn !== isIn;
}

export function usePunchButton(own: OwnAttendance): PunchButton {
  const { open, latest } = own;
  const standing = standingAfter(latest?.id, !!open);
  const { t } = useTranslation();
  const zone = useZone();
  const phase = usePunchPhase();
  const hasJustTurned = useHasJustTurned(!!open);
  const { attempt } = useAttempt(showFailure);
  const [last, setLast] = useState<{ trouble: Trouble; standing: string } | null>(null);
  const [askedAbout, setAskedAbout] = useState<string | null>(null);

  async function punch(forgot: boolean): Promise<void> {
    setAskedAbout(null);
    setLast(null);
    const outcome = await makePunch(own, zone);
    if (!outcome) return;
    if ('problem' in outcome) return setLast({ trouble: outcome.problem, standing });
    if (outcome.isApproximate)
      setLast({ trouble: 'approximate', standing: standingAfter(outcome.recordId, !open) });
    AccessibilityInfo.announceForAccessibility(t(open ? 'attendance.state.out' : 'attendance.state.in'));
    if (Platform.OS !== 'web') notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    if (forgot) go('attendance.main', { view: 'mine', ask: outcome.recordId });
  }

  const answer = (forgot: boolean): void => void attempt(() => punch(forgot));
  const press = (): void =>
    open && isLongShift(open, plusMs(now(), own.skewMs))
      ? guardPress(() => setAskedAbout(open.id))
      : answer(false);

  return {
    label: t(open ? 'attendance.checkOut' : 'attendance.checkIn'),
    icon: open ? 'log-out-outline' : 'log-in-outline',
    onPress: press,
    busy: phase === 'locating',
    disabled: phase === 'resting' || hasJustTurned,
    trouble: last?.standing === standing ? last.trouble : null,
    question:
      open?.id === askedAbout
        ? { checkedInMs: msBetween(open.inAt, own.now), onAnswer: answer, onClose: () => setAskedAbout(null) }
        : null,
  };
}
