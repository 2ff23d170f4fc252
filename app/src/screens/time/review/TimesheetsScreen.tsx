import { dayRange } from '@gig/core/fields';
import { mayDecideFor } from '@gig/core/permissions';
import type { Timesheet, TimeStatus } from '@gig/core/time/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Capsule, StatusTabs } from '../../../components/Capsules';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Row } from '../../../components/layout';
import { PickerSheet } from '../../../components/PickerSheet';
import { ListScreen } from '../../../components/ListScreen';
import { EmptyState } from '../../../components/states';
import { Text } from '../../../components/Text';
import { formatDayRange, formatHours } from '../../../locales/format';
import { go, useScreenParams } from '../../../navigation/go';
import { useHome } from '../../../services/home';
import { useMembers } from '../../../services/people/people';
import { usePersonLabels } from '../../../services/people/personLabels';
import { useTimesheets } from '../../../services/time/timesheets';
import { useMembership } from '../../../stores/session';
import { toneOf } from '../../../theme/tones';
import { BranchFilter } from '../../branches';
import { formatWeek } from '../weeks';

const TABS: TimeStatus[] = ['submitted', 'draft', 'approved', 'rejected'];

function TimesheetCard({ sheet }: { sheet: Timesheet }): ReactElement {
  const { t } = useTranslation();
  const { displayName, memberId, weekStart } = sheet;
  const subtitle = `${formatWeek(weekStart)} · ${t('time.review.days', { count: sheet.days })}`;
  const hours = formatHours(sheet.minutes);
  return (
    <GroupedList>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={subtitle}
        trailing={
          <Text variant="rowTitle" style={{ flexShrink: 0 }}>
            {hours}
          </Text>
        }
        spokenLabel={[displayName, subtitle, hours].join(', ')}
        onPress={() => go('time.person', { memberId, week: weekStart })}
      />
    </GroupedList>
  );
}

/** Reaches somebody who has logged nothing, or has left. */
function PersonPicker({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const { data: members = [] } = useMembers();
  const labelOf = usePersonLabels(members);
  const options = members
    .filter((person) => mayDecideFor(membership, person))
    .map((person) => ({
      value: person.id,
      label: labelOf(person),
      detail: person.status === 'deactivated' ? t('time.review.left') : undefined,
    }));
  return (
    <PickerSheet
      title={t('time.review.open')}
      options={options}
      selected={[]}
      onChange={([memberId]) => memberId && go('time.person', { memberId })}
      onClose={onClose}
    />
  );
}

export function TimesheetsScreen(): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useScreenParams<'time.review'>();
  const status = TABS.find((tab) => tab === params.status) ?? 'submitted';
  const branchId = useMembership().organisation.modules.branches ? params.branchId : undefined;
  // With a report's range it lists what that report counted, where rejected hours are not submitted either.
  const range = dayRange.safeParse(params).data;
  const timesheets = useTimesheets({
    status: range && status === 'draft' ? 'unsubmitted' : status,
    branchId,
    ...range,
  });
  const waiting = useHome().data?.time?.weeksToApprove;
  const [isPicking, setPicking] = useState(false);
  const open = {
    label: t('time.review.open'),
    icon: 'search-outline',
    onPress: () => setPicking(true),
  } as const;

  return (
    <>
      <ListScreen
        title={t('time.review.title')}
        action={open}
        list={timesheets}
        renderItem={(sheet) => <TimesheetCard sheet={sheet} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="orange"
            hint={t(`time.review.empty.${status}`)}
            action={open}
          />
        }
      >
        <StatusTabs
          label={t('time.review.filter')}
          choices={TABS.map((value) => ({
            value,
            label: t(`time.review.tabs.${value}`),
            tone: toneOf.time[value],
            count: value === 'submitted' && !branchId && !range ? waiting : undefined,
          }))}
          value={status}
          onChange={(next) => setParams({ status: next })}
        />
        <Row wrap>
          <BranchFilter value={branchId} onChange={(next) => setParams({ branchId: next })} />
          {range && (
            <Capsule
              selected
              role="button"
              icon="close"
              label={formatDayRange(range.from, range.to)}
              onPress={() => setParams({ from: undefined, to: undefined })}
            />
          )}
        </Row>
      </ListScreen>
      {isPicking && <PersonPicker onClose={() => setPicking(false)} />}
    </>
  );
}
