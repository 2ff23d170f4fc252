import { placeTimes } from '@gig/core/calendar/patterns';
import { plannedMinutes, type PlannedShift } from '@gig/core/calendar/shifts';
import type { Day } from '@gig/core/days';
import type { ShiftTemplate } from '@gig/core/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconSquare } from '../../../components/Icon';
import { Column, Row, Section } from '../../../components/layout';
import { ListScreen } from '../../../components/ListScreen';
import { PickerSheet } from '../../../components/PickerSheet';
import { Text } from '../../../components/Text';
import { formatDay, formatHours, joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useScreenParams } from '../../../navigation/go';
import { useToday, useZone } from '../../../services/clock';
import { dayItemsOf, type DayItem } from '../../../services/schedule/rows';
import type { Cover, Plan, PlanBranch } from '../../../services/schedule/plan';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { BranchFilter } from '../../branches';
import { OutcomeNote } from '../board/OutcomeNote';
import { PeriodStepper, usePeriod } from '../board/Period';
import { usePlacing } from '../board/usePlacing';
import type { PageProps } from '../board/view';
import { describeAbsence, describeWarning, formatTimes, nameOfHolder, timesOf } from '../describe';
import { personOptions } from '../shift/personOptions';
import { WeekStrip } from './WeekStrip';

function ShiftCard({
  plan,
  shift,
  zone,
  onPress,
}: {
  plan: Plan;
  shift: PlannedShift;
  zone: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = nameOfHolder(plan, shift.memberId);
  const facts = joinFacts(
    formatTimes(timesOf(shift)),
    nameOtherZone(shift.timeZone, zone),
    formatHours(plannedMinutes(shift)),
    !shift.published && t('schedule.draft'),
  );
  const absence = describeAbsence(plan, shift);
  const warnings = plan.warningsOf(shift).map(describeWarning);
  return (
    <Card
      shape="listCard"
      press={{ label: [name, facts, ...warnings, absence?.label].filter(Boolean).join(', '), onPress }}
      style={[styles.card, !shift.published && { borderStyle: 'dashed', borderColor: colors.inputBorder }]}
    >
      {shift.memberId ? (
        <Avatar name={name} size={36} />
      ) : (
        <IconSquare name="hand-right-outline" tone="neutral" size={36} round />
      )}
      <Column grow gap="none">
        <Text variant="rowTitle">{name}</Text>
        <Text variant="secondary">{facts}</Text>
        {(warnings.length > 0 || absence) && (
          <Row wrap gap="xs" style={{ marginTop: space.xs }}>
            {absence && <Chip {...absence} />}
            {warnings.map((warning) => (
              <Chip key={warning} tone="warning" label={warning} />
            ))}
          </Row>
        )}
      </Column>
    </Card>
  );
}

function CoverLine({
  cover,
  branch,
  day,
  onAdd,
}: {
  cover: Cover;
  branch: PlanBranch;
  day: Day;
  onAdd: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { template, planned, needed, short } = cover;
  const isShort = day >= useToday() && short > 0;
  return (
    <Row>
      <Row grow wrap>
        <Text variant="label">{`${template.name} ${formatTimes(template)}`}</Text>
        <Chip
          tone={isShort ? 'warning' : 'neutral'}
          icon={isShort ? 'warning-outline' : undefined}
          label={t('schedule.day.cover', { planned, needed })}
        />
      </Row>
      <Button
        kind={isShort ? 'soft' : 'plain'}
        size="small"
        icon="add"
        label={t('schedule.day.add')}
        spokenLabel={joinFacts(t('schedule.day.addTo', { name: template.name }), branch.id && branch.name)}
        onPress={onAdd}
      />
    </Row>
  );
}

/** The schedule on a phone: a day at a time, by branch and named shift. */
export function DayPage({ frame, view: read, publish, firstSteps, children }: PageProps): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const [params, setParams] = useScreenParams<'schedule.main'>();
  const { day } = usePeriod();
  const view = read.data;
  const placing = usePlacing(view?.plan);
  const [filled, setFilled] = useState<{ branch: PlanBranch; template: ShiftTemplate }>();

  function draw({ branch, cover, shift, kind }: DayItem): ReactElement {
    if (view && shift)
      return (
        <ShiftCard plan={view.plan} shift={shift} zone={branch.zone} onPress={() => view.onOpen(shift)} />
      );
    if (cover)
      return (
        <CoverLine
          cover={cover}
          branch={branch}
          day={day}
          onAdd={() => setFilled({ branch, template: cover.template })}
        />
      );
    if (kind === 'others')
      return (
        <Text variant="label" style={styles.others}>
          {t('schedule.day.others')}
        </Text>
      );
    return <Section title={joinFacts(branch.name, nameOtherZone(branch.zone, zone))} />;
  }

  const footer = (placing.outcome || publish) && (
    <>
      {placing.outcome && (
        <Row>
          <OutcomeNote outcome={placing.outcome} />
        </Row>
      )}
      {publish}
    </>
  );

  return (
    <ListScreen
      {...frame}
      footer={footer}
      list={{ ...read, data: view && dayItemsOf(view.plan, view.branches, day) }}
      renderItem={draw}
      empty={
        <Text variant="secondary" center>
          {t('schedule.day.empty', { day: formatDay(day, 'long') })}
        </Text>
      }
    >
      <Card style={styles.week}>
        <PeriodStepper />
        <WeekStrip view={view} />
      </Card>
      <Row>
        <BranchFilter value={params.branch} onChange={(branch) => setParams({ branch })} />
      </Row>
      {children}
      {firstSteps}
      {view && filled && (
        <PickerSheet
          title={`${filled.template.name}, ${formatDay(day)}`}
          options={[
            { value: '', label: t('schedule.form.nobody') },
            ...personOptions(view.plan, filled.branch.id, {
              id: '',
              day,
              breakMin: filled.template.breakMin,
              ...placeTimes(filled.template, day, filled.branch.zone),
            }),
          ]}
          selected={[]}
          onChange={([memberId]) =>
            placing.place(filled.template, { branch: filled.branch, day, memberId: memberId || null })
          }
          onClose={() => setFilled(undefined)}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  week: { padding: space.sm, gap: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md, borderRadius: radius.listCard },
  others: { paddingTop: space.sm },
});
