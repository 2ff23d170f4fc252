import { plusDays, type Day } from '@gig/core/days';
import { hasRole } from '@gig/core/permissions';
import { MAX_SEARCH_LENGTH, taskFilter, type TaskFilter } from '@gig/core/tasks/schemas';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Capsule, ScrollRow } from '../../../components/Capsules';
import { Filter } from '../../../components/Filter';
import { ClockInput } from '../../../components/form/ClockInput';
import { SearchInput } from '../../../components/form/Input';
import { Column, Row } from '../../../components/layout';
import { useToday } from '../../../services/clock';
import { useMembership } from '../../../stores/session';
import { useLayout } from '../../../theme/useLayout';
import { BranchFilter } from '../../branches';
import { AssigneeFilter } from './AssigneeFilter';

const TYPING_PAUSE_MS = 250;
const dueChoices = ['overdue', 'today', 'tomorrow', 'week', 'undated', 'date'] as const;

export type FilterParams = Partial<
  Record<'branch' | 'assignee' | 'due' | 'date' | 'only' | 'search', string>
>;

/** A part of the URL that makes no sense is left out. */
export function toFilter(
  { branch, assignee, due, date = '', only, search }: FilterParams,
  today: Day,
): TaskFilter {
  const ranges: Record<string, [Day, Day]> = {
    tomorrow: [plusDays(today, 1), plusDays(today, 1)],
    week: [today, plusDays(today, 6)],
    date: [date, date],
  };
  const range = ranges[due ?? ''];
  const { shape } = taskFilter;
  return {
    branchId: shape.branchId.safeParse(branch).data,
    assigneeId: shape.assigneeId.safeParse(assignee).data,
    due: shape.due.safeParse(due).data,
    from: shape.from.safeParse(range?.[0]).data,
    to: shape.to.safeParse(range?.[1]).data,
    only: shape.only.safeParse(only).data,
    search: search?.trim().slice(0, MAX_SEARCH_LENGTH) || undefined,
  };
}

interface Props {
  params: FilterParams;
  onChange: (changes: FilterParams) => void;
}

function Search({ params: { search = '' }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [typing, setTyping] = useState<string>();
  const commit = useEffectEvent((text: string) => {
    onChange({ search: text || undefined });
    setTyping(undefined);
  });
  useEffect(() => {
    if (typing === undefined) return undefined;
    const timer = setTimeout(() => commit(typing), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typing]);
  return <SearchInput label={t('tasks.search')} value={typing ?? search} onChange={setTyping} />;
}

export function TaskFilters({ params, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const today = useToday();
  const { isPhone } = useLayout();
  const isManager = hasRole(membership, 'manager');
  const search = <Search params={params} onChange={onChange} />;
  const filters = (
    <>
      <BranchFilter value={params.branch} onChange={(branch) => onChange({ branch })} />
      {isManager && (
        <AssigneeFilter value={params.assignee} onChange={(assignee) => onChange({ assignee })} />
      )}
      <Filter
        title={t('tasks.form.dueDay')}
        anyLabel={t('tasks.filters.anyTime')}
        icon="calendar-outline"
        options={dueChoices.map((value) => ({ value, label: t(`tasks.due.${value}`) }))}
        value={params.due}
        onChange={(due) => onChange({ due, date: due === 'date' ? today : undefined })}
      />
      {(isManager || !!params.only) && (
        <Capsule
          role="checkbox"
          icon="warning-outline"
          label={t('tasks.filters.problems')}
          selected={!!params.only}
          onPress={() => onChange({ only: params.only ? undefined : 'problems' })}
        />
      )}
    </>
  );
  const date = params.due === 'date' && (
    <ClockInput
      mode="date"
      label={t('tasks.form.dueDay')}
      value={params.date ?? ''}
      onChange={(date) => onChange({ date })}
    />
  );

  return isPhone && isManager ? (
    <Column gap="sm">
      {search}
      <ScrollRow>{filters}</ScrollRow>
      {date}
    </Column>
  ) : (
    <Row wrap>
      <Column style={{ flexGrow: 1, flexBasis: 160 }}>{search}</Column>
      {filters}
      {date}
    </Row>
  );
}
