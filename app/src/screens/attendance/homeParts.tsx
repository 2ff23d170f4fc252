import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { weekStartOf } from '@gig/core/orgs/weeks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { KeyFigure } from '../../components/KeyFigure';
import { Section } from '../../components/layout';
import { guardPress } from '../../components/tapGuard';
import { joinFacts } from '../../locales/format';
import { t as translate } from '../../locales/i18n';
import { go } from '../../navigation/go';
import type { HomeParts } from '../../navigation/section';
import { useOwnAttendance } from '../../services/attendance/punches';
import { useToday } from '../../services/clock';
import { useHome } from '../../services/home';
import { useMembership } from '../../stores/session';
import { formatTimes, marksOf, tintOf } from './describe';
import { TodayCard } from './punch/TodayCard';
import { useBranchName } from './useBranchName';

const showWhoIsIn = (): void => go('attendance.main', { only: 'open' });

function Figures(): ReactElement | null {
  const { t } = useTranslation();
  const attendance = useHome().data?.attendance;
  const weekStart = weekStartOf(useMembership().organisation, useToday());
  const unsentDays = useOwnAttendance().unsentDays.filter((day) => day >= weekStart);
  if (!attendance) return null;
  const { team, recent } = attendance;
  // The answer may be last week's, kept on a phone with no signal.
  const daysThisWeek = recent.some(({ day }) => day >= weekStart) ? attendance.daysThisWeek : 0;
  return (
    <KeyFigure
      icon="location-outline"
      tone="violet"
      figure={String(team ? team.checkedIn : daysThisWeek + unsentDays.length)}
      name={t(team ? 'attendance.home.checkedIn' : 'attendance.home.daysAttended')}
      period={t(team ? 'attendance.home.now' : 'attendance.home.thisWeek')}
      onPress={team ? showWhoIsIn : () => go('attendance.main')}
    />
  );
}

function PersonIn({ record }: { record: AttendanceRecord }): ReactElement {
  const tint = tintOf(record);
  const gravest = marksOf(record).find(({ tone }) => tone === tint);
  const subtitle = joinFacts(formatTimes(record), useBranchName(record));
  return (
    <ListRow
      title={record.displayName}
      subtitle={subtitle}
      spokenLabel={joinFacts(record.displayName, subtitle, gravest?.label)}
      leading={<Avatar name={record.displayName} />}
      trailing={gravest && <Chip label={gravest.label} tone={gravest.tone} />}
      onPress={() => guardPress(() => go('attendance.record', { id: record.id }))}
    />
  );
}

function WhoIsIn(): ReactElement | null {
  const { t } = useTranslation();
  const team = useHome().data?.attendance?.team;
  if (!team) return null;
  const { checkedIn, latest } = team;
  return (
    <Section title={t('attendance.home.whoIsIn')}>
      <GroupedList>
        {latest.map((record) => (
          <PersonIn key={record.id} record={record} />
        ))}
        {checkedIn > latest.length && (
          <ListRow
            icon="people-outline"
            tone="violet"
            title={t('attendance.home.seeAll', { count: checkedIn })}
            onPress={showWhoIsIn}
          />
        )}
        {checkedIn === 0 && (
          <ListRow
            icon="location-outline"
            tone="violet"
            title={t('attendance.home.nobody')}
            subtitle={t('attendance.review.openLog')}
            onPress={() => go('attendance.main', {})}
          />
        )}
      </GroupedList>
    </Section>
  );
}

export const attendanceHomeParts: HomeParts = {
  order: 20,
  Lead: TodayCard,
  Figures,
  pendingActions: ({ attendance, corrections }) => [
    {
      title: translate('attendance.home.requests'),
      count: corrections?.toDecide ?? 0,
      icon: 'create-outline',
      tone: 'violet',
      onPress: () => go('attendance.requests'),
    },
    {
      title: translate('attendance.review.title'),
      count: attendance?.team?.toReview ?? 0,
      icon: 'flag-outline',
      tone: 'danger',
      onPress: () => go('attendance.review'),
    },
  ],
  List: WhoIsIn,
};
