import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { Row } from '../../components/layout';
import { formatMoment } from '../../locales/format';
import { exportOwnData } from '../../services/deletion/exportOwnData';
import { useHome } from '../../services/home';
import { useMembership } from '../../stores/session';
import { space } from '../../theme/tokens';
import { ExportButton } from './ExportButton';

/** On everybody's Home, as their pay may rest on records that are about to go. */
export function ComingDeletion(): ReactElement | null {
  const { t } = useTranslation();
  const { name, timeZone } = useMembership().organisation;
  const dueAt = useHome().data?.deletionDueAt;
  if (!dueAt) return null;
  return (
    <Callout
      tone="warning"
      icon="trash-outline"
      title={t('deletion.organisation.open', { name })}
      message={t('deletion.organisation.coming', { when: formatMoment(dueAt, timeZone) })}
    >
      <Row style={{ marginTop: space.xs }}>
        <ExportButton label={t('deletion.exportOwn')} save={exportOwnData} />
      </Row>
    </Callout>
  );
}
