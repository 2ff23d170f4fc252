import { deletionRoutes } from '@gig/core/deletion/routes';
import { typedConfirmation, WITHDRAWAL_DAYS, type OwnDeletionRequest } from '@gig/core/deletion/schemas';
import type { Organisation } from '@gig/core/orgs/schemas';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { TextField } from '../../components/form/fields';
import { Submit } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { Column, Row } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showFailure, showToast } from '../../components/Toast';
import { formatMoment } from '../../locales/format';
import { perform } from '../../services/api';
import { useAttempt } from '../../services/api/useAttempt';
import { exportOwnData, useAccountApi } from '../../services/accounts/queries';
import { currentMembership, useSession } from '../../stores/session';
import { space } from '../../theme/tokens';
import { ExportButton } from './ExportButton';

interface SheetProps extends PropsWithChildren {
  /** What is to be deleted. The person's own account, if left out. */
  organisation?: Organisation;
  onClose: () => void;
}

/** Its children are further exports to offer. */
export function RequestSheet({ organisation, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const scope = organisation ? 'organisation' : 'me';
  const phrase = organisation?.name ?? t('deletion.me.phrase');
  const form = useForm(typedConfirmation(phrase), { typed: '' }, async () => {
    await perform(deletionRoutes.request, { body: { scope, orgId: organisation?.id } });
    onClose();
  });
  return (
    <Sheet
      title={t(`deletion.${scope}.title`)}
      onClose={onClose}
      footer={<Submit danger form={form} submitLabel={t('deletion.submit')} />}
    >
      <Text>{t(`deletion.${scope}.effect`, { name: phrase })}</Text>
      <Callout tone="info" message={t('deletion.waiting', { days: WITHDRAWAL_DAYS })} />
      <Column gap="sm">
        <ExportButton label={t('deletion.exportOwn')} save={exportOwnData} />
        {children}
      </Column>
      <TextField
        form={form}
        name="typed"
        label={t('deletion.confirm', { phrase })}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
    </Sheet>
  );
}

function OpenRequest({ id, scope, orgId, dueAt, waitsFor }: OwnDeletionRequest): ReactElement {
  const { t } = useTranslation();
  const { attempt, busy } = useAttempt(showFailure);
  const about = useSession((session) =>
    session.account?.memberships.find(({ member }) => member.orgId === orgId),
  );
  const zone = useSession((session) => (about ?? currentMembership(session))?.organisation.timeZone);
  const when = formatMoment(dueAt, zone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone);
  const mayWithdraw = scope === 'me' || (about?.member.role === 'owner' && about.member.status === 'active');

  async function withdraw(): Promise<void> {
    await perform(deletionRoutes.withdraw, { params: { id } });
    showToast({ title: t('deletion.withdrawn') });
  }

  return (
    <Callout
      tone="warning"
      icon="trash-outline"
      title={t(`deletion.${scope}.open`, { name: about?.organisation.name ?? '' })}
      message={
        waitsFor.length > 0
          ? t('deletion.me.waitsFor', { names: waitsFor.join(', ') })
          : t('deletion.due', { when })
      }
    >
      {mayWithdraw && (
        <Row style={{ marginTop: space.xs }}>
          <Button
            kind="secondary"
            size="small"
            label={t('deletion.withdraw')}
            onPress={() => void attempt(withdraw)}
            busy={busy}
          />
        </Row>
      )}
    </Callout>
  );
}

/** Requests to erase the person or one of their organisations. Draws nothing when there are none. */
export function OpenRequests(): ReactElement {
  const { data } = useAccountApi(deletionRoutes.listOwn);
  return (
    <>
      {data?.items.map((request) => (
        <OpenRequest key={request.id} {...request} />
      ))}
    </>
  );
}
