import { leaveTypes } from '@gig/core/leave/schemas';
import { holidayMinutesToPay, leaveDaysToPay, rates } from '@gig/core/pay/fileColumns';
import { totalMinutes } from '@gig/core/pay/overtime';
import type { PersonalPay } from '@gig/core/pay/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../../components/GroupedList';
import { Column, Row } from '../../../components/layout';
import { Heading, Text } from '../../../components/Text';
import { formatDay, joinFacts } from '../../../locales/format';
import { withSign } from '../describe';

interface Props {
  pay: PersonalPay;
  format: (minutes: number) => string;
}

function Days({ pay: { days }, format }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Heading level={3} variant="section">
        {t('pay.person.days')}
      </Heading>
      {days.map((day, place) => {
        const word = (minutes: number): string =>
          day.adjustment ? withSign(minutes, format) : format(minutes);
        const note = joinFacts(
          day.branchName,
          day.adjustment && t('pay.person.adjustment'),
          day.holiday && t('pay.person.holiday'),
          ...(['overtime', 'double'] as const).map(
            (rate) =>
              !!day[`${rate}Minutes`] && t(`pay.person.${rate}Part`, { hours: word(day[`${rate}Minutes`]) }),
          ),
        );
        return (
          <Row key={place} align="flex-start">
            <Column grow gap="none">
              <Text variant="label">{formatDay(day.day)}</Text>
              {!!note && <Text variant="secondary">{note}</Text>}
            </Column>
            <Text variant="label" style={{ fontVariant: ['tabular-nums'] }}>
              {word(totalMinutes(day))}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

/** What one person has approved in a period, and on which days. */
export function PeriodFacts({ pay, format }: Props): ReactElement {
  const { t } = useTranslation();
  const { row } = pay;
  const holiday = holidayMinutesToPay(row);
  return (
    <>
      <Column gap="sm">
        {rates
          .filter((rate) => rate === 'regular' || row[`${rate}Minutes`])
          .map((rate) => (
            <Fact key={rate} label={t(`pay.grid.${rate}`)} value={format(row[`${rate}Minutes`])} />
          ))}
        {rates
          .filter((rate) => row.adjustments[`${rate}Minutes`])
          .map((rate) => (
            <Fact
              key={rate}
              label={t(`pay.person.adjusted.${rate}`)}
              value={withSign(row.adjustments[`${rate}Minutes`], format)}
            />
          ))}
        {!!holiday && <Fact label={t('pay.person.onHolidays')} value={format(holiday)} />}
        {leaveTypes
          .filter((type) => leaveDaysToPay(row, [type]))
          .map((type) => (
            <Fact
              key={type}
              label={t(`pay.person.leave.${type}`)}
              value={t('pay.person.leaveDays', { count: leaveDaysToPay(row, [type]) })}
            />
          ))}
      </Column>
      {pay.days.length > 0 && <Days pay={pay} format={format} />}
    </>
  );
}
