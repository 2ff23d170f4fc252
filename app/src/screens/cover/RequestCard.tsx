import { shiftRequestChange, type ShiftRequest, type ShiftRequestStatus } from '@gig/core/cover/requests';
import { hasRole } from '@gig/core/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { Column, Halves, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { showFailure } from '../../components/Toast';
import { formatMoment, joinFacts } from '../../locales/format';
import { t } from '../../locales/i18n';
import { useAttempt } from '../../services/api/useAttempt';
import { useZone } from '../../services/clock';
import { settleRequest } from '../../services/cover/requests';
import { useMembership } from '../../stores/session';
import type { Tone } from '../../theme/palette';
import { useDescribeTimes } from './describe';
import { FindCoverSheet } from './FindCoverSheet';

const toneOfStatus: Record<ShiftRequestStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
  lapsed: 'neutral',
};

function titleOf({ kind, displayName: name, holderName: holder }: ShiftRequest, isOwn: boolean): string {
  if (isOwn) return t(kind === 'offer' ? 'cover.requests.ownOffer' : 'cover.requests.ownTake');
  if (kind === 'offer') return t('cover.requests.offers', { name });
  return holder ? t('cover.requests.takeOver', { name, holder }) : t('cover.requests.take', { name });
}

const rejection = shiftRequestChange.pick({ comment: true });

function RejectSheet({ request, onClose }: { request: ShiftRequest; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(rejection, { comment: '' }, async ({ comment }) => {
    await settleRequest(request, 'rejected', comment);
    onClose();
  });
  return (
    <FormSheet
      danger
      form={form}
      title={t('cover.requests.rejectTitle')}
      subtitle={titleOf(request, false)}
      submitLabel={t('cover.requests.reject')}
      onClose={onClose}
    >
      <TextField form={form} name="comment" label={t('cover.requests.comment')} multiline />
    </FormSheet>
  );
}

function Actions({
  request,
  isOwn,
  about,
}: {
  request: ShiftRequest;
  isOwn: boolean;
  about: string;
}): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  // The card may be gone by the time that a refusal comes.
  const { attempt, busy, error } = useAttempt(showFailure);
  const [open, setOpen] = useState<'reject' | 'find'>();
  const close = (): void => setOpen(undefined);
  const button = (
    label: string,
    onPress: () => void,
    kind: 'primary' | 'softDanger' | 'secondary',
  ): ReactElement => (
    <Button
      guarded
      size="small"
      kind={kind}
      label={label}
      spokenLabel={t('cover.requests.actOn', { action: label, request: about })}
      disabled={busy}
      onPress={onPress}
    />
  );
  const settle = (status: 'approved' | 'cancelled') => (): void =>
    void attempt(() => settleRequest(request, status));
  return (
    <>
      {!!error && <Callout tone="danger" message={error} />}
      <Halves>
        {isOwn
          ? button(t('cover.requests.withdraw'), settle('cancelled'), 'secondary')
          : button(t('cover.requests.reject'), () => setOpen('reject'), 'softDanger')}
        {hasRole(membership, isOwn ? 'owner' : 'manager') &&
          (request.kind === 'take'
            ? button(t('cover.requests.approve'), settle('approved'), 'primary')
            : button(t('cover.find'), () => setOpen('find'), 'primary'))}
      </Halves>
      {open === 'reject' && <RejectSheet request={request} onClose={close} />}
      {open === 'find' && <FindCoverSheet target={{ shiftId: request.shiftId }} onClose={close} />}
    </>
  );
}

/** A request with its history, and what its reader may do about it. */
export function RequestCard({ request }: { request: ShiftRequest }): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const isOwn = request.memberId === useMembership().member.id;
  const { lapse, comment, createdAt, endedAt, endedByName: name } = request;
  const title = titleOf(request, isOwn);
  const shift = joinFacts(useDescribeTimes()(request), request.branchName);
  const status = t(`cover.requests.status.${request.status}`);
  const ending = endedAt && { status, when: formatMoment(endedAt, zone) };
  return (
    <Card shape="listCard">
      <Row align="flex-start">
        <Column grow gap="none">
          <Text variant="rowTitle">{title}</Text>
          <Text>{shift}</Text>
        </Column>
        <Chip label={status} tone={toneOfStatus[request.status]} />
      </Row>
      {request.warnings.length > 0 && (
        <Row wrap gap="xs">
          {request.warnings.map((warning) => (
            <Chip
              key={warning}
              tone="warning"
              icon="warning-outline"
              label={t(`cover.requests.warnings.${warning}`)}
            />
          ))}
        </Row>
      )}
      {!!(lapse ?? comment) && <Text selectable>{lapse ? t(`cover.requests.lapse.${lapse}`) : comment}</Text>}
      <Column gap="none">
        <Text variant="secondary">{t('cover.requests.madeAt', { when: formatMoment(createdAt, zone) })}</Text>
        {!!ending && (
          <Text variant="secondary">
            {name ? t('cover.requests.endedBy', { ...ending, name }) : t('cover.requests.endedAt', ending)}
          </Text>
        )}
      </Column>
      {request.status === 'pending' && (
        <Actions request={request} isOwn={isOwn} about={joinFacts(title, shift)} />
      )}
    </Card>
  );
}
