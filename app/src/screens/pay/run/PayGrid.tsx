import { decimalHours } from '@gig/core/hours';
import { holidayMinutesToPay, leaveDaysToPay, rates } from '@gig/core/pay/fileColumns';
import { totalMinutes } from '@gig/core/pay/overtime';
import type { Payroll, PayrollRow } from '@gig/core/pay/schemas';
import { foldText, searchWords } from '@gig/core/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SearchInput } from '../../../components/form/Input';
import { EmptyState, Loaded } from '../../../components/states';
import type { TableColumn, TableColumns } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/i18n';
import { go } from '../../../navigation/go';
import { usePersonalPay } from '../../../services/pay/payroll';
import { formatDecimal, withSign } from '../describe';
import { PeriodFacts } from '../person/PeriodFacts';

const SEARCH_FROM = 12;

type Person = PayrollRow & { id: string };

function figureColumn(
  key: 'regular' | 'overtime' | 'double' | 'adjustments' | 'holiday' | 'leave' | 'unapproved',
  figure: (row: Person) => number,
  format = decimalHours,
): TableColumn<Person> {
  return { key, title: t(`pay.grid.${key}`), figure, text: (row) => format(figure(row)), total: format };
}

/** A column that nobody has anything in is left out, so that a simple firm gets a simple grid. */
function columnsFor(people: readonly Person[]): TableColumns<Person> {
  const name: TableColumn<Person> = {
    key: 'name',
    title: t('pay.grid.person'),
    text: ({ displayName, hasLeft }) => (hasLeft ? t('pay.grid.left', { name: displayName }) : displayName),
  };
  const number: TableColumn<Person> = {
    key: 'number',
    title: t('pay.grid.number'),
    text: ({ payrollNumber }) => payrollNumber ?? '',
    share: 1,
  };
  const isUsed = ({ figure, text }: TableColumn<Person>): boolean =>
    people.some((row) => (figure ?? text)(row));
  const signed = (minutes: number): string => withSign(minutes, decimalHours);
  const isAdjusted = people.some((row) => Object.values(row.adjustments).some(Boolean));
  return [
    name,
    ...[number].filter(isUsed),
    ...rates.map((rate) => figureColumn(rate, (row) => row[`${rate}Minutes`])),
    ...(isAdjusted ? [figureColumn('adjustments', (row) => totalMinutes(row.adjustments), signed)] : []),
    ...[
      figureColumn('holiday', holidayMinutesToPay),
      figureColumn('leave', (row) => leaveDaysToPay(row), String),
      figureColumn('unapproved', (row) => row.unapprovedMinutes),
    ].filter(isUsed),
  ];
}

function PersonDetail({
  memberId,
  day,
  onLeave,
}: {
  memberId: string;
  day: string;
  onLeave: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const pay = usePersonalPay(memberId, day);
  function openWeeks(): void {
    onLeave();
    go('time.person', { memberId, week: day });
  }
  return (
    <>
      <Button
        kind="soft"
        size="small"
        icon="time-outline"
        label={t('pay.grid.openWeeks')}
        onPress={openWeeks}
      />
      <Loaded from={pay}>{(data) => <PeriodFacts pay={data} format={formatDecimal} />}</Loaded>
    </>
  );
}

export function PayGrid({ payroll }: { payroll: Payroll }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string>();
  const people = payroll.rows.map((row) => ({ ...row, id: row.memberId }));
  if (people.length === 0)
    return <EmptyState icon="wallet-outline" tone="green" hint={t('pay.grid.empty')} />;

  const words = searchWords(search);
  const found = people.filter(({ displayName, payrollNumber }) =>
    words.every((word) => foldText(`${displayName} ${payrollNumber ?? ''}`).includes(word)),
  );
  const opened = people.find(({ id }) => id === openId);
  const close = (): void => setOpenId(undefined);
  return (
    <>
      {(people.length >= SEARCH_FROM || !!search) && (
        <SearchInput label={t('pay.grid.search')} value={search} onChange={setSearch} />
      )}
      {found.length === 0 ? (
        <Text variant="secondary">{t('common.noMatches')}</Text>
      ) : (
        <DataTable
          label={t('pay.grid.title')}
          columns={columnsFor(people)}
          items={found}
          openId={openId}
          onOpen={({ id }) => setOpenId(id)}
          detail={
            opened && {
              title: opened.displayName,
              subtitle: opened.payrollNumber ?? undefined,
              onClose: close,
              children: <PersonDetail memberId={opened.id} day={payroll.from} onLeave={close} />,
            }
          }
        />
      )}
    </>
  );
}
