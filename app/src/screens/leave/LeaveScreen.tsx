import { hasRole } from '@gig/core/permissions';
import type { ReactElement } from 'react';
import { useMembership } from '../../stores/session';
import { MyLeaveScreen } from './MyLeaveScreen';
import { QueueScreen } from './queue/QueueScreen';

export function LeaveScreen(): ReactElement {
  return hasRole(useMembership(), 'manager') ? <QueueScreen /> : <MyLeaveScreen />;
}
