import {
  publicHolidayChoice,
  type HolidayCountry,
  type PublicHoliday,
  type PublicHolidayChoice,
  type PublicHolidayQuery,
} from '@gig/core/calendar/publicHolidays';
import type { Day } from '@gig/core/days';
import { useEffect, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/form/Field';
import { PickerField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { Toggle } from '../../components/form/Toggle';
import { useForm, type Form } from '../../components/form/useForm';
import { Column } from '../../components/layout';
import { Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatDay } from '../../locales/format';
import { addHolidays, useHolidayCountries, usePublicHolidays } from '../../services/calendar/publicHolidays';
import { useMembership } from '../../stores/session';
import { BranchesField } from './BranchesField';
import { useRecountNote } from './RemoveButton';

const toOption = ({ code, name }: HolidayCountry['regions'][number]): { value: string; label: string } => ({
  value: code,
  label: name,
});

function Offered({
  form,
  place,
  year,
}: PublicHolidayQuery & { form: Form<PublicHolidayChoice> }): ReactElement {
  const offered = usePublicHolidays(place, year);
  const { field, fieldState } = useController({ control: form.control, name: 'holidays' });
  const { setValue } = form;
  const items = offered.data?.items;
  useEffect(() => {
    setValue('holidays', items?.filter(({ isGeneral }) => isGeneral) ?? []);
  }, [items, setValue]);

  const without = (day: Day): PublicHoliday[] => field.value.filter(({ date }) => date !== day);
  return (
    <Loaded from={offered}>
      {() => (
        <Column gap="sm">
          <FieldError message={fieldState.error?.message} />
          {items?.map((holiday) => (
            <Toggle
              key={holiday.date}
              label={holiday.name}
              help={formatDay(holiday.date, 'long')}
              value={field.value.some(({ date }) => date === holiday.date)}
              onChange={(isKept) => field.onChange([...without(holiday.date), ...(isKept ? [holiday] : [])])}
            />
          ))}
        </Column>
      )}
    </Loaded>
  );
}

/** A year's public holidays of a country or region, of which the Owner keeps those that the firm closes on. */
export function CountrySheet({ year, onClose }: { year: number; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership().organisation;
  const countries = useHolidayCountries();
  const initial = { country: '', region: null, branchIds: [], holidays: [] };
  const form = useForm(publicHolidayChoice, initial, async ({ holidays, branchIds }) => {
    const { created, updated } = await addHolidays(holidays, branchIds);
    showToast({ title: t('calendar.country.added', { count: created + updated }) });
    onClose();
  });
  const [code, regionCode, kept] = useWatch({
    control: form.control,
    name: ['country', 'region', 'holidays'],
  });
  const country = countries.data?.items.find((each) => each.code === code);
  const region = country?.regions.find((each) => each.code === regionCode);

  const { setValue, getValues } = form;
  const local = countries.data?.items.filter(({ timeZones }) => timeZones.includes(timeZone)) ?? [];
  const likely = local.length === 1 ? local[0]?.code : undefined;
  useEffect(() => {
    if (likely && !getValues('country')) setValue('country', likely);
  }, [likely, getValues, setValue]);

  return (
    <FormSheet
      form={form}
      title={t('calendar.country.title', { year })}
      subtitle={useRecountNote()}
      submitLabel={t('calendar.country.submit', { count: kept.length })}
      onClose={onClose}
    >
      <Loaded from={countries}>
        {({ items }) => (
          <PickerField
            form={form}
            name="country"
            label={t('calendar.country.country')}
            options={items.map(toOption)}
          />
        )}
      </Loaded>
      {!!country?.regions.length && (
        <PickerField
          form={form}
          name="region"
          label={t('calendar.country.region')}
          noneLabel={t('calendar.country.wholeCountry')}
          options={country.regions.map(toOption)}
        />
      )}
      <BranchesField form={form} name="branchIds" />
      {country && <Offered form={form} place={(region ?? country).code} year={year} />}
      <Text variant="secondary">{t('calendar.country.credit')}</Text>
    </FormSheet>
  );
}
