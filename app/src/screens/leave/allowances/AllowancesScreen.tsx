import { daysSetFor, type Adjustment, type Allowance } from '@gig/core/leave/allowances';
import { yearOf } from '@gig/core/leave/counting';
import { leaveTypes, type LeaveType } from '@gig/core/leave/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Filter } from '../../../components/Filter';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Row, Section } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { EmptyState, Loaded } from '../../../components/states';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../locales/format';
import { useScreenParams } from '../../../navigation/go';
import { useToday } from '../../../services/clock';
import { removeAdjustment, useAllowances, useBalances } from '../../../services/leave/settings';
import { Adjustments, describeAdjustment } from './Adjustments';
import { AdjustmentSheet, AllowanceSheet } from './AllowanceSheets';
import { YearStepper } from '../../calendar';
import { BalanceCards } from './Balances';
import { describeDays, lookOfType } from '../describe';
import { useActivePeople } from '../../../services/people/useActivePeople';

function PersonsBalances({ memberId, year }: { memberId: string; year: number }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const balances = useBalances(memberId, year);
  const [isAdding, setAdding] = useState(false);
  const [removing, setRemoving] = useState<Adjustment>();
  const add = { label: t('leave.allowances.adjust'), onPress: () => setAdding(true) };
  return (
    <>
      <Loaded from={balances}>
        {({ items, adjustments }) => (
          <>
            <Section title={t('leave.balance.title', { year })}>
              <BalanceCards balances={items} />
            </Section>
            <Section title={t('leave.allowances.adjustments')}>
              {adjustments.length === 0 ? (
                <EmptyState
                  icon="swap-vertical-outline"
                  hint={t('leave.allowances.noAdjustments')}
                  action={add}
                />
              ) : (
                <>
                  <Adjustments adjustments={adjustments} onPress={setRemoving} />
                  <Button kind="soft" icon="add" {...add} />
                </>
              )}
            </Section>
          </>
        )}
      </Loaded>
      {isAdding && (
        <AdjustmentSheet
          memberId={memberId}
          date={year === yearOf(today) ? today : `${year}-01-01`}
          onClose={() => setAdding(false)}
        />
      )}
      {removing && (
        <ConfirmSheet
          danger
          title={t('leave.allowances.removeTitle')}
          message={joinFacts(describeAdjustment(removing), removing.reason)}
          confirmLabel={t('leave.remove')}
          onConfirm={() => removeAdjustment(removing.id)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}

export function AllowancesScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ person }, setParams] = useScreenParams<'leave.allowances'>();
  const [year, setYear] = useState(yearOf(useToday()));
  const [editing, setEditing] = useState<Allowance>();
  const allowances = useAllowances();
  const people = useActivePeople();
  const memberId = person ?? null;
  const name = people.find(({ value }) => value === person)?.label ?? '';

  const describe = (days: number | null): string =>
    days === null ? t('leave.allowances.none') : t('leave.allowances.perYear', { days: describeDays(days) });

  function drawRow(items: Allowance[], type: LeaveType): ReactElement {
    const days = daysSetFor(items, memberId, type, year);
    const shared = t('leave.allowances.shared', { allowance: describe(daysSetFor(items, null, type, year)) });
    return (
      <ListRow
        key={type}
        {...lookOfType[type]}
        title={t(`leave.typeNames.${type}`)}
        subtitle={memberId && days === null ? shared : describe(days)}
        onPress={() => setEditing({ memberId, type, fromYear: year, days })}
      />
    );
  }

  return (
    <Screen narrow title={t('leave.allowances.title')} subtitle={t('leave.allowances.subtitle')}>
      <YearStepper year={year} onChange={setYear} />
      <Row>
        <Filter
          title={t('leave.person')}
          anyLabel={t('leave.everybody')}
          icon="person-outline"
          options={people}
          value={person}
          onChange={(next) => setParams({ person: next })}
        />
      </Row>
      <Section
        title={person ? t('leave.allowances.forPerson', { name }) : t('leave.allowances.forEverybody')}
      >
        <Loaded from={allowances}>
          {({ items }) => <GroupedList>{leaveTypes.map((type) => drawRow(items, type))}</GroupedList>}
        </Loaded>
      </Section>
      {person ? (
        <PersonsBalances memberId={person} year={year} />
      ) : (
        <Text variant="secondary">{t('leave.allowances.personHint')}</Text>
      )}
      {editing && <AllowanceSheet allowance={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
