import type { Absence } from '@gig/core/leave/schemas';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/GroupedList';
import { Row } from '../../../components/layout';
import { joinFacts } from '../../../locales/format';
import { t } from '../../../locales/i18n';
import { useToday } from '../../../services/clock';
import { toneOf } from '../../../theme/tones';
import { useLayout } from '../../../theme/useLayout';
import { describeHalf, describeSpan } from '../describe';

export function describeAbsence(absence: Absence, today: string): string {
  const { type } = absence;
  return joinFacts(describeSpan(absence, today), describeHalf(absence), type && t(`leave.types.${type}`));
}

export function describeStatus({ status }: Absence): string {
  return t(status === 'pending' ? 'leave.status.pending' : 'leave.calendar.onLeave');
}

/** It opens only for somebody who may read the request, which is who gets its type. */
export function AbsenceRow({
  absence,
  onOpen,
}: {
  absence: Absence;
  onOpen?: (id: string) => void;
}): ReactElement {
  const { id, displayName, status, type } = absence;
  const subtitle = describeAbsence(absence, useToday());
  const { isPhone } = useLayout();
  const chip = <Chip label={describeStatus(absence)} tone={toneOf.leave[status]} />;
  return (
    <ListRow
      leading={<Avatar name={displayName} size={32} />}
      title={displayName}
      subtitle={subtitle}
      spokenLabel={[displayName, subtitle, describeStatus(absence)].join(', ')}
      trailing={!isPhone && chip}
      onPress={onOpen && type ? () => onOpen(id) : undefined}
    >
      {isPhone && <Row>{chip}</Row>}
    </ListRow>
  );
}
