import { deletionRoutes } from '@gig/core/deletion/routes';
import { typedConfirmation, WITHDRAWAL_DAYS } from '@gig/core/deletion/schemas';
import type { Organisation } from '@gig/core/orgs/schemas';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { TextField } from '../../components/form/fields';
import { Submit } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { Column } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { perform } from '../../services/api';
import { exportOwnData } from '../../services/deletion/exportOwnData';
import { ExportButton } from './ExportButton';

interface SheetProps extends PropsWithChildren {
  /** What is to be deleted. The person's own account, if left out. */
  organisation?: Organisation;
  onClose: () => void;
}

/** Its children are further exports to offer. */
export function DeletionSheet({ organisation, onClose, children }: SheetProps): ReactElement {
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
