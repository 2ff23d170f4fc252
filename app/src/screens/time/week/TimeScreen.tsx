import { hasRole } from '@gig/core/permissions';
import { isDrafting } from '@gig/core/time/drafts';
import { isSubmittable } from '@gig/core/time/weeks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CountDisc } from '../../../components/Chip';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Column, Row } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Slot } from '../../../components/Slot';
import { EmptyState, Loaded } from '../../../components/states';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../locales/counts';
import { go, useScreenParams } from '../../../navigation/go';
import { useHome } from '../../../services/home';
import { useWeek, type Week } from '../../../services/time/queries';
import { useMembership } from '../../../stores/session';
import { useLayout } from '../../../theme/useLayout';
import { CountedWeeks } from './CountedWeeks';
import { EntrySheet, type EntryStart } from '../entry/EntrySheet';
import { FooterButtons } from './FooterButtons';
import { SubmitSheet } from './SubmitSheet';
import { TimerCard } from '../timer/TimerCard';
import { WeekDays } from './WeekDays';
import { WeekHistory } from './WeekHistory';
import { useLikelyDay, useWeekStart } from '../weeks';
import { WeekNotices, WeekSummary } from './WeekSummary';

function TimesheetsLink(): ReactElement {
  const { t } = useTranslation();
  const count = useHome().data?.time?.weeksToApprove;
  return (
    <GroupedList>
      <ListRow
        icon="people-outline"
        tone="violet"
        title={t('time.review.title')}
        subtitle={
          count === undefined
            ? undefined
            : count > 0
              ? t('time.review.waiting', { count, figure: formatCount(count) })
              : t('time.review.noneWaiting')
        }
        trailing={<CountDisc count={count ?? 0} />}
        onPress={() => go('time.review')}
      />
    </GroupedList>
  );
}

export function TimeScreen(): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const { member, organisation } = membership;
  const { isDesktop } = useLayout();
  const [params, setParams] = useScreenParams<'time.main'>();
  const weekStart = useWeekStart(params.week);
  const likelyDay = useLikelyDay(weekStart);
  const week = useWeek(weekStart);
  const [editing, setEditing] = useState<EntryStart | null>(null);
  const [submitting, setSubmitting] = useState<Week | null>(null);

  const add = { label: t('time.add'), onPress: () => setEditing({ date: likelyDay }) };
  const shown = week.data;
  const isDrafted = organisation.modules.attendance && isDrafting(organisation);
  const isThisWeek = useWeekStart() === weekStart;
  const footer = shown?.entries.some(isSubmittable) && (
    <>
      {shown.isPartial && (
        <Text variant="secondary" center>
          {t('time.submit.needsConnection')}
        </Text>
      )}
      <FooterButtons>
        <Button
          guarded
          icon="paper-plane-outline"
          label={t('time.submit.action')}
          disabled={shown.isPartial}
          onPress={() => setSubmitting(shown)}
        />
      </FooterButtons>
    </>
  );
  const summary = (
    <WeekSummary
      memberId={member.id}
      weekStart={weekStart}
      week={shown}
      onChange={(next) => setParams({ week: next })}
      leadsBack
    />
  );
  const timesheets = hasRole(membership, 'manager') && <TimesheetsLink />;

  return (
    <Screen title={t('time.title')} action={add} footer={footer}>
      {(params.list === 'toMend' || params.list === 'toSubmit') && (
        <CountedWeeks
          list={params.list}
          weekStart={weekStart}
          onChange={(next) => setParams({ week: next })}
        />
      )}
      {isDesktop ? (
        <Row gap="md" align="stretch">
          <Column grow>{summary}</Column>
          <Column grow>
            <TimerCard />
            {timesheets}
          </Column>
        </Row>
      ) : (
        <>
          {timesheets}
          {summary}
          {isThisWeek && <TimerCard />}
        </>
      )}
      <Loaded from={week}>
        {(data) => (
          <>
            <WeekNotices week={data} isOwn />
            <WeekDays
              memberId={member.id}
              week={data}
              mayAdd
              onOpen={setEditing}
              whenEmpty={
                <EmptyState
                  icon="time-outline"
                  tone="orange"
                  hint={t(isDrafted ? 'time.emptyWithDrafts' : 'time.empty')}
                  action={add}
                />
              }
            />
          </>
        )}
      </Loaded>
      <Slot name="time.period" props={{ day: likelyDay }} />
      <WeekHistory memberId={member.id} weekStart={weekStart} />
      {editing && <EntrySheet {...editing} person={member} onClose={() => setEditing(null)} />}
      {submitting && <SubmitSheet person={member} week={submitting} onClose={() => setSubmitting(null)} />}
    </Screen>
  );
}
