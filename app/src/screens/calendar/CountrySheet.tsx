import { calendarMessages } from '@gig/core/calendar/messages';
import {
  publicHolidayChoice,
  type HolidayCountry,
  type PublicHoliday,
} from '@gig/core/calendar/publicHolidays';
import type { Day } from '@gig/core/days';
import { Refusal } from '@gig/core/errors';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { Toggle } from '../../components/form/Toggle';
import { useForm } from '../../components/form/useForm';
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

/** A year's public holidays of a country or region, of which the Owner keeps those that the firm closes on. */
export function CountrySheet({ year, onClose }: { year: number; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership().organisation;
  const countries = useHolidayCountries();
  const [switched, setSwitched] = useState<Record<Day, boolean>>({});
  const isKept = ({ date, isGeneral }: PublicHoliday): boolean => switched[date] ?? isGeneral;

  const form = useForm(publicHolidayChoice, { country: '', region: null, branchIds: [] }, ({ branchIds }) =>
    save(branchIds),
  );
  const [code, regionCode] = useWatch({ control: form.control, name: ['country', 'region'] });
  const country = countries.data?.items.find((each) => each.code === code);
  const region = country?.regions.find((each) => each.code === regionCode);
  const holidays = usePublicHolidays((region ?? country)?.code, year);
  const kept = holidays.data?.items.filter(isKept) ?? [];

  const { setValue, getValues } = form;
  const local = countries.data?.items.filter(({ timeZones }) => timeZones.includes(timeZone)) ?? [];
  const likely = local.length === 1 ? local[0]?.code : undefined;
  useEffect(() => {
    if (likely && !getValues('country')) setValue('country', likely);
  }, [likely, getValues, setValue]);

  async function save(branchIds: string[]): Promise<void> {
    if (kept.length === 0) throw new Refusal('invalid', calendarMessages.chooseHolidays);
    const { created, updated } = await addHolidays(kept, branchIds);
    showToast({ title: t('calendar.country.added', { count: created + updated }) });
    onClose();
  }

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
      {country && (
        <Loaded from={holidays}>
          {({ items }) => (
            <Column gap="sm">
              {items.map((holiday) => (
                <Toggle
                  key={holiday.date}
                  label={holiday.name}
                  help={formatDay(holiday.date, 'long')}
                  value={isKept(holiday)}
                  onChange={(value) => setSwitched({ ...switched, [holiday.date]: value })}
                />
              ))}
            </Column>
          )}
        </Loaded>
      )}
      <Text variant="secondary">{t('calendar.country.credit')}</Text>
    </FormSheet>
  );
}
