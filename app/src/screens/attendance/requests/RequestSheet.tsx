import { timesOnApproval } from '@gig/core/corrections/rules';
import { attendanceRequestDecision, type AttendanceRequestDetail } from '@gig/core/corrections/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useForm } from '../../../components/form/useForm';
import { Fact } from '../../../components/GroupedList';
import { Halves } from '../../../components/layout';
import { Sheet } from '../../../components/Sheet';
import { NotLoaded } from '../../../components/states';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { formatDay, joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useAttempt } from '../../../services/api/useAttempt';
import { decideRequest, useRequestDetail } from '../../../services/attendance/requests';
import { useBranches } from '../../../services/branches/branches';
import { useZone } from '../../../services/clock';
import { useMembership } from '../../../stores/session';
import { toneOf } from '../../../theme/tones';
import { formatDistance, formatLength, formatSpan, formatTimes } from '../describe';
import { RecordChips } from '../RecordChips';

interface Props {
  request: AttendanceRequestDetail;
  onClose: () => void;
}

const commentForm = attendanceRequestDecision.pick({ comment: true }).required();

/** What was asked, beside what the phone read and what was planned. */
function Evidence({ request }: Pick<Props, 'request'>): ReactElement {
  const { t } = useTranslation();
  const { record, shifts, timeZone } = request;
  const asked = timesOnApproval(request, record);
  const planned = shifts.map(({ start, end }) => formatSpan({ inAt: start, outAt: end }, timeZone));
  return (
    <Card>
      <Fact
        label={t('attendance.requests.asked')}
        value={joinFacts(formatSpan(asked, timeZone), formatLength(asked))}
      />
      <Fact
        label={t('attendance.requests.recorded')}
        value={record ? formatTimes(record) : t('attendance.requests.noRecord')}
      />
      {planned.length > 0 && <Fact label={t('attendance.requests.planned')} value={planned.join(', ')} />}
      {(['in', 'out'] as const).map((end) => {
        const metres = record?.[`${end}DistanceM`];
        return (
          typeof metres === 'number' && (
            <Fact
              key={end}
              label={t(`attendance.record.${end}`)}
              value={t('attendance.where.distance', { distance: formatDistance(metres) })}
            />
          )
        );
      })}
      {record && <RecordChips record={record} />}
    </Card>
  );
}

function RejectSheet({ request, onClose, onDone }: Props & { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(commentForm, { comment: '' }, async ({ comment }) => {
    await decideRequest(request, { status: 'rejected', comment });
    onDone();
    showToast({ title: t('attendance.requests.status.rejected'), message: request.displayName });
  });
  return (
    <FormSheet
      danger
      guarded
      form={form}
      title={t('attendance.requests.rejectTitle')}
      submitLabel={t('attendance.requests.reject')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="comment"
        multiline
        label={t('attendance.requests.comment')}
        help={t('attendance.requests.commentHelp')}
      />
    </FormSheet>
  );
}

function LoadedSheet({ request, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { status, reviewerName, comment, displayName } = request;
  const isOwn = useMembership().member.id === request.memberId;
  const branch = useBranches().data?.find(({ id }) => id === request.branchId);
  const zoneName = nameOtherZone(request.timeZone, useZone());
  const [isRejecting, setRejecting] = useState(false);
  const { attempt, busy, error } = useAttempt();
  const settle = (chosen: 'approved' | 'cancelled'): void =>
    void attempt(async () => {
      await decideRequest(request, { status: chosen, comment: '' });
      onClose();
      showToast({ title: t(`attendance.requests.status.${chosen}`), message: displayName });
    });

  if (isRejecting)
    return <RejectSheet request={request} onClose={() => setRejecting(false)} onDone={onClose} />;
  const buttons = status === 'pending' && (
    <Halves>
      {isOwn ? (
        <Button
          guarded
          kind="softDanger"
          label={t('attendance.requests.cancel')}
          onPress={() => settle('cancelled')}
          disabled={busy}
        />
      ) : (
        <Button
          guarded
          kind="softDanger"
          label={t('attendance.requests.reject')}
          onPress={() => setRejecting(true)}
        />
      )}
      {request.mayDecide && (
        <Button
          guarded
          label={t('attendance.requests.approve')}
          onPress={() => settle('approved')}
          busy={busy}
        />
      )}
    </Halves>
  );
  return (
    <Sheet
      title={displayName}
      subtitle={joinFacts(formatDay(request.day), branch?.name, zoneName)}
      footer={buttons}
      onClose={onClose}
    >
      {!!request.reason && <Text>{request.reason}</Text>}
      <Evidence request={request} />
      {status !== 'pending' && (
        <Callout
          tone={status === 'cancelled' ? 'info' : toneOf.leave[status]}
          message={joinFacts(t(`attendance.requests.status.${status}`), reviewerName, comment)}
        />
      )}
      {!!error && <Callout tone="danger" message={error} />}
    </Sheet>
  );
}

export function RequestSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data, error, retry } = useRequestDetail(id);
  return data ? (
    <LoadedSheet request={data} onClose={onClose} />
  ) : (
    <Sheet title={t('attendance.requests.one')} onClose={onClose}>
      <NotLoaded error={error} retry={retry} />
    </Sheet>
  );
}
