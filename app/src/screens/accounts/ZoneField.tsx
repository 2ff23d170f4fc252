import { MINUTE_MS } from '@gig/core/days';
import { orgRoutes } from '@gig/core/orgs/routes';
import { plusMs, timeIn } from '@gig/core/zone';
import { useState, type ReactElement } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { PickerField } from '../../components/form/fields';
import type { Form } from '../../components/form/useForm';
import { cityOf } from '../../locales/zones';
import { useAccountApi } from '../../services/api/useAccountApi';
import { useNow } from '../../services/clock';
import { explain } from '../../services/api/http';

/** Searched by city, country or the name of the clock. The time beneath lets the person check their choice. */
export function ZoneField<Typed extends { timeZone: string | null }>({
  form,
  help,
  inherited,
}: {
  form: Form<Typed>;
  help: string;
  /** Lets the field be empty, and says what holds then. */
  inherited?: { zone: string; label: string };
}): ReactElement {
  const { t } = useTranslation();
  const name = 'timeZone' as Path<Typed>;
  const zone = (useWatch({ control: form.control, name }) ?? inherited?.zone) as string;
  const [firstZone] = useState(zone);
  const now = useNow();
  const { data, error, retry } = useAccountApi(orgRoutes.zones);

  const listed = (data?.items ?? []).map((choice) => ({
    value: choice.zone,
    label: choice.place,
    detail: choice.clockName,
    keywords: [choice.clockName, choice.zone, choice.formerZone].join(' '),
    isFirst: choice.zone === firstZone || choice.formerZone === firstZone,
  }));
  // The zone that the form opened with leads the list, under whichever of its names the device uses.
  const first = { label: cityOf(firstZone), ...listed.find(({ isFirst }) => isFirst), value: firstZone };
  const chosen = data?.items.find((choice) => choice.zone === zone || choice.formerZone === zone);
  const time = chosen ? timeIn(plusMs(now, chosen.offsetMin * MINUTE_MS), 'UTC') : timeIn(now, zone);
  return (
    <>
      <PickerField
        form={form}
        name={name}
        label={t('accounts.create.timeZone')}
        help={`${t('accounts.create.timeThere', { time })} ${help}`}
        noneLabel={inherited?.label}
        options={[first, ...listed.filter(({ isFirst }) => !isFirst)]}
      />
      {error && !data && (
        <Callout
          tone="warning"
          message={explain(error)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
    </>
  );
}
