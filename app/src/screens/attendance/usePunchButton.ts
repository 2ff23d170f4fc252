import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import type { IconName } from '../../components/Icon';
import { showFailure } from '../../components/Toast';
import { useAttempt } from '../../services/attempt';
import { makePunch, usePunchPhase } from '../../services/attendancePunches';
import { useZone } from '../../services/clock';
import type { LocationProblem } from '../../services/device/locationResult';

export type Trouble = LocationProblem | 'approximate';

export interface PunchButton {
  label: string;
  icon: IconName;
  onPress: () => void;
  busy: boolean;
  disabled: boolean;
  /** What went wrong with the last press. */
  trouble: Trouble | null;
}

export function usePunchButton(open: AttendanceRecord | undefined): PunchButton {
  const { t } = useTranslation();
  const zone = useZone();
  const phase = usePunchPhase();
  const { attempt } = useAttempt(showFailure);
  const [trouble, setTrouble] = useState<Trouble | null>(null);

  async function punch(): Promise<void> {
    setTrouble(null);
    const outcome = await makePunch(open, zone);
    if (!outcome) return;
    if ('problem' in outcome) return setTrouble(outcome.problem);
    if (outcome.isApproximate) setTrouble('approximate');
    AccessibilityInfo.announceForAccessibility(t(open ? 'attendance.state.out' : 'attendance.state.in'));
    if (Platform.OS !== 'web') notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  }

  return {
    label: t(open ? 'attendance.checkOut' : 'attendance.checkIn'),
    icon: open ? 'log-out-outline' : 'log-in-outline',
    onPress: () => void attempt(punch),
    busy: phase === 'locating',
    disabled: phase === 'resting',
    trouble,
  };
}
