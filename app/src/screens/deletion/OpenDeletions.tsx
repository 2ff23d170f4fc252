import { deletionRoutes } from '@gig/core/deletion/routes';
import { type OwnDeletionRequest } from '@gig/core/deletion/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Row } from '../../components/layout';
import { showFailure, showToast } from '../../components/Toast';
import { formatMoment } from '../../locales/format';
import { perform } from '../../services/api';
import { useAccountApi } from '../../services/api/useAccountApi';
import { useAttempt } from '../../services/api/useAttempt';
import { currentMembership, useSession } from '../../stores/session';
import { space } from '../../theme/tokens';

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
export function OpenDeletions(): ReactElement {
  const { data } = useAccountApi(deletionRoutes.listOwn);
  return (
    <>
      {data?.items.map((request) => (
        <OpenRequest key={request.id} {...request} />
      ))}
    </>
  );
}
