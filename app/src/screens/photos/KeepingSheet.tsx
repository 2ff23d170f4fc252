import { photoSettingsRoutes } from '@gig/core/photos/routes';
import { photoSettingsChanges, type PhotoSettings } from '@gig/core/photos/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Callout } from '../../components/Callout';
import { ChipsField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useEdit } from '../../components/form/useEdit';
import { useForm } from '../../components/form/useForm';
import { Column } from '../../components/layout';
import { Meter } from '../../components/Meter';
import { Sheet } from '../../components/Sheet';
import { NotLoaded } from '../../components/states';
import { Text } from '../../components/Text';
import { t } from '../../locales/i18n';
import { perform, useApi } from '../../services/api';

const YEAR_DAYS = 365;
const OFFERED_DAYS = [30, 90, 180, YEAR_DAYS, 2 * YEAR_DAYS, 5 * YEAR_DAYS];
const NEARLY_FULL = 0.9;

const keepingForm = z.object({
  keepDays: z
    .string()
    .transform((days): number | null | undefined => (days ? Number(days) : null))
    .pipe(photoSettingsChanges.shape.keepDays),
});

function keepingLabel(days: number | null): string {
  if (days === null) return t('photos.keeping.forEver');
  return days % YEAR_DAYS === 0
    ? t('photos.keeping.years', { count: days / YEAR_DAYS })
    : t('photos.keeping.days', { count: days });
}

interface Props {
  onClose: () => void;
}

function KeepingForm({ settings, onClose }: Props & { settings: PhotoSettings }): ReactElement {
  const { t } = useTranslation();
  const { keepDays, usedMb, limitMb } = settings;
  const label = t('photos.keeping.label');
  const edit = useEdit({ keepDays }, { keepDays: { label, show: keepingLabel } });
  const form = useForm(keepingForm, { keepDays: String(keepDays ?? '') }, (values) =>
    edit
      .save({ keepDays: values.keepDays ?? null }, (body) => perform(photoSettingsRoutes.change, { body }))
      .then(onClose),
  );
  const chosen = Number(useWatch({ control: form.control, name: 'keepDays' }));
  const offered = [...new Set([...OFFERED_DAYS, keepDays ?? YEAR_DAYS])].sort((a, b) => a - b);
  const share = usedMb / limitMb;
  return (
    <FormSheet
      form={form}
      clash={edit.clash}
      title={t('photos.heading')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <Column gap="sm">
        <Meter share={share} tone={share < NEARLY_FULL ? 'accent' : 'danger'} />
        <Text variant="secondary">
          {t('photos.keeping.used', { used: Math.ceil(usedMb), limit: limitMb })}
        </Text>
      </Column>
      <ChipsField
        form={form}
        name="keepDays"
        label={label}
        help={t('photos.keeping.help')}
        choices={[...offered, null].map((days) => ({ value: String(days ?? ''), label: keepingLabel(days) }))}
      />
      {chosen > 0 && chosen < (keepDays ?? Infinity) && (
        <Callout tone="warning" message={t('photos.keeping.warning', { time: keepingLabel(chosen) })} />
      )}
    </FormSheet>
  );
}

export function KeepingSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const read = useApi(photoSettingsRoutes.read, {});
  if (read.data) return <KeepingForm settings={read.data} onClose={onClose} />;
  return (
    <Sheet title={t('photos.heading')} onClose={onClose}>
      <NotLoaded {...read} />
    </Sheet>
  );
}
