import type { ShiftTimes } from '@gig/core/calendar/shifts';
import { inNameOrder } from '@gig/core/names';
import type { ShiftTemplate } from '@gig/core/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Section } from '../../../components/layout';
import { ListScreen } from '../../../components/ListScreen';
import { EmptyState } from '../../../components/states';
import { Text } from '../../../components/Text';
import { formatDay, joinFacts } from '../../../locales/format';
import { t } from '../../../locales/i18n';
import { nameOtherZone } from '../../../locales/zones';
import { useScreenParams } from '../../../navigation/go';
import { useZone } from '../../../services/clock';
import { useMembers } from '../../../services/people/people';
import { usePersonLabels } from '../../../services/people/personLabels';
import { runsOf, teamsOf, WEEK_DAYS, type Team } from '../../../services/schedule/cycles';
import { usePatterns } from '../../../services/schedule/patterns';
import { groupBy, type PlanBranch } from '../../../services/schedule/plan';
import { usePlanBranches } from '../../../services/schedule/usePlan';
import { describeWeekdays, formatTimes, templateOf } from '../describe';
import { NewPatternSheet } from './NewPatternSheet';
import { StopSheet } from './StopSheet';

/** "2 × Day, 2 × Night, 4 off", or for a week "Day: Mon, Tue". */
function describeCycle({ cycle }: Team, templates: readonly ShiftTemplate[]): string {
  const nameOf = (times: ShiftTimes): string => templateOf(times, templates)?.name ?? formatTimes(times);
  if (cycle.length !== WEEK_DAYS)
    return runsOf(cycle)
      .map(({ times, days }) =>
        times ? `${days} × ${nameOf(times)}` : t('schedule.pattern.daysOff', { days }),
      )
      .join(', ');
  const worked = cycle.flatMap((times, index) => (times ? { name: nameOf(times), weekday: index + 1 } : []));
  const parts = [...groupBy(worked, ({ name }) => name)];
  return joinFacts(
    ...parts.map(([name, days]) => `${name}: ${describeWeekdays(days.map(({ weekday }) => weekday))}`),
  );
}

function describeRun({ patterns }: Team): string {
  const [first] = patterns.map(({ fromDate }) => fromDate).sort();
  const last = patterns[0]?.toDate;
  return joinFacts(
    t('schedule.people', { count: patterns.length }),
    first && t('schedule.pattern.since', { day: formatDay(first, 'withYear') }),
    last && t('schedule.pattern.until', { day: formatDay(last, 'withYear') }),
  );
}

export function PatternsScreen(): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const [params, setParams] = useScreenParams<'schedule.patterns'>();
  const [opened, setOpened] = useState<{ team: Team; title: string }>();
  const [branches, members, patterns] = [usePlanBranches(), useMembers(), usePatterns()];
  const labelOf = usePersonLabels(members.data);
  const names = new Map(members.data?.map((member) => [member.id, labelOf(member)]));
  const nameOf = (memberId: string): string => names.get(memberId) ?? t('schedule.somebody');
  const waitedFor = [branches, members, patterns].find(({ data }) => !data);

  const isOneBranch = branches.data?.length === 1;
  const teamsAt = groupBy(teamsOf(patterns.data ?? []), ({ branchId }) => (isOneBranch ? null : branchId));
  const items = branches.data
    ?.filter(({ id }) => teamsAt.has(id))
    .map((branch) => ({ id: String(branch.id), branch }));
  const add = { label: t('schedule.pattern.add'), onPress: () => setParams({ add: 'now' }) };

  function drawTeam(branch: PlanBranch, team: Team): ReactElement {
    const title = describeCycle(team, branch.templates);
    const people = inNameOrder(
      team.patterns.map(({ memberId }) => nameOf(memberId)),
      (name) => name,
    );
    return (
      <ListRow
        key={team.id}
        icon="repeat-outline"
        tone="green"
        title={title}
        subtitle={describeRun(team)}
        onPress={() => setOpened({ team, title })}
      >
        <Text variant="secondary" ink="text" numberOfLines={2}>
          {people.join(', ')}
        </Text>
      </ListRow>
    );
  }

  return (
    <ListScreen
      narrow
      title={t('schedule.pattern.heading')}
      action={add}
      list={{ ...(waitedFor ?? patterns), data: waitedFor ? undefined : items }}
      renderItem={({ branch }) => (
        <Section title={joinFacts(branch.name, nameOtherZone(branch.zone, zone))}>
          <GroupedList>{teamsAt.get(branch.id)?.map((team) => drawTeam(branch, team))}</GroupedList>
        </Section>
      )}
      empty={
        <EmptyState icon="repeat-outline" tone="green" hint={t('schedule.pattern.empty')} action={add} />
      }
    >
      {params.add && branches.data && members.data && patterns.data && (
        <NewPatternSheet
          branches={branches.data}
          members={members.data}
          patterns={patterns.data}
          onClose={() => setParams({ add: undefined })}
        />
      )}
      {opened && <StopSheet {...opened} nameOf={nameOf} onClose={() => setOpened(undefined)} />}
    </ListScreen>
  );
}
