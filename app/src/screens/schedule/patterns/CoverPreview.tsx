import type { PlannedShift } from '@gig/core/calendar/shifts';
import { eachDay, type Day } from '@gig/core/days';
import type { ShiftTemplate, TeamPattern } from '@gig/core/schedule/schemas';
import { clockMinutes } from '@gig/core/schedule/times';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../../components/Callout';
import { Column, Row } from '../../../components/layout';
import { Loaded } from '../../../components/states';
import { Text, type Ink } from '../../../components/Text';
import { formatDay, formatHours } from '../../../locales/format';
import { t } from '../../../locales/i18n';
import { WEEK_DAYS } from '../../../services/schedule/cycles';
import type { Plan, PlanBranch } from '../../../services/schedule/plan';
import { PREVIEW_DAYS, previewRange, withPattern } from '../../../services/schedule/preview';
import { usePlan } from '../../../services/schedule/usePlan';
import { useLayout } from '../../../theme/useLayout';
import { useTheme } from '../../../theme/useTheme';
import { describeWarning, formatTimes, letterOf, nameOfHolder, timesOf, toneOfTimes } from '../describe';
import { shiftLook } from '../shiftLook';

const MAX_PEOPLE = 8;

interface Props {
  team: TeamPattern;
  branch: PlanBranch;
}

function Line({ name, children }: PropsWithChildren<{ name: string }>): ReactElement {
  return (
    <Row gap="none" style={styles.line}>
      <Text variant="secondary" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {children}
    </Row>
  );
}

function Square({
  text,
  ink,
  look,
}: {
  text: string | number;
  ink: Ink;
  look?: object | false;
}): ReactElement {
  return (
    <View style={[styles.square, look]}>
      <Text variant="tiny" ink={ink} center maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </View>
  );
}

/** What people are counted by: the branch's named shifts, and the cycle's other times, which need nobody. */
function templatesOf({ team, branch }: Props): ShiftTemplate[] {
  const unnamed = team.cycle.flatMap((times) => (times && !times.templateId ? times : []));
  const others = [...new Map(unnamed.map((times) => [formatTimes(times), times]))];
  const needless = { branchId: branch.id, weekdays: [], needed: 0 };
  return [...branch.templates, ...others.map(([name, times]) => ({ ...times, ...needless, id: name, name }))];
}

/** Of each kind the first, with whom it concerns. */
function warningsOf(after: Plan, added: readonly PlannedShift[]): string[] {
  const firstOfKind = new Map<string, string>();
  for (const shift of added)
    for (const warning of after.warningsOf(shift))
      if (!firstOfKind.has(warning.kind))
        firstOfKind.set(
          warning.kind,
          `${nameOfHolder(after, shift.memberId)}, ${formatDay(shift.day)}: ${describeWarning(warning)}`,
        );
  return [...firstOfKind.values()];
}

function describeHours({ cycle }: TeamPattern): string {
  const minutes = cycle.reduce((sum, times) => sum + (times ? clockMinutes(times) - times.breakMin : 0), 0);
  return t('schedule.pattern.average', {
    length: formatHours(Math.round((minutes * WEEK_DAYS) / cycle.length)),
  });
}

function Preview({ plan, ...props }: Props & { plan: Plan }): ReactElement {
  const { team, branch } = props;
  const { colors } = useTheme();
  const { isPhone } = useLayout();
  const { after, added } = withPattern(plan, team, branch.zone);
  const { from, to } = previewRange(team.fromDate);
  const counted = { ...branch, templates: templatesOf(props) };
  const days = eachDay(from, to).map((day) => ({ day, covers: after.coverOf(counted, day) }));
  const shown = days.slice(0, isPhone ? 8 : 16);
  const shortDays = days.filter(({ covers }) => covers.some(({ short }) => short > 0)).length;
  const hasNeeds = counted.templates.some(({ needed }) => needed > 0);
  const warnings = warningsOf(after, added);

  function drawShift(memberId: string, day: Day): ReactElement {
    const shift = added.find((each) => each.day === day && each.memberId === memberId);
    const tone = shift ? toneOfTimes(timesOf(shift)) : 'neutral';
    return (
      <Square
        key={day}
        text={shift ? letterOf(timesOf(shift), branch.templates) : ''}
        ink={tone}
        look={shift && shiftLook(colors, tone)}
      />
    );
  }

  const verdict =
    shortDays > 0
      ? t('schedule.pattern.short', { count: shortDays, of: PREVIEW_DAYS })
      : hasNeeds && t('schedule.pattern.covered');
  return (
    <>
      <Column gap="none" testID="coverPreview">
        <Line name="">
          {shown.map(({ day }) => (
            <Square
              key={day}
              text={`${formatDay(day, 'weekday').charAt(0)}\n${Number(day.slice(8))}`}
              ink="secondary"
            />
          ))}
        </Line>
        {team.memberIds.slice(0, MAX_PEOPLE).map((memberId) => (
          <Line key={memberId} name={nameOfHolder(plan, memberId)}>
            {shown.map(({ day }) => drawShift(memberId, day))}
          </Line>
        ))}
        {team.memberIds.length > MAX_PEOPLE && (
          <Text variant="secondary">
            {t('schedule.pattern.more', { count: team.memberIds.length - MAX_PEOPLE })}
          </Text>
        )}
        <View style={[styles.rule, { borderColor: colors.hairline }]} />
        {counted.templates.map(({ id, name }, index) => (
          <Line key={id} name={name}>
            {shown.map(({ day, covers: { [index]: cover } }) => (
              <Square
                key={day}
                text={cover?.short ? `${cover.planned}/${cover.needed}` : (cover?.planned ?? 0)}
                ink={cover?.short ? 'warning' : 'text'}
                look={!!cover?.short && { backgroundColor: colors.tones.warning.wash }}
              />
            ))}
          </Line>
        ))}
      </Column>
      <Callout
        tone={shortDays > 0 ? 'warning' : hasNeeds ? 'success' : 'info'}
        message={[verdict, describeHours(team)].filter(Boolean).join(' ')}
      />
      {warnings.length > 0 && <Callout tone="warning" message={warnings.join('\n')} />}
    </>
  );
}

/** Who would work when, and how many people each shift would then have, with what is planned already. */
export function CoverPreview(props: Props): ReactElement {
  const { t } = useTranslation();
  const read = usePlan(previewRange(props.team.fromDate));
  return (
    <Column gap="sm">
      <Text variant="label">{t('schedule.pattern.preview')}</Text>
      <Loaded from={read}>{(plan) => <Preview {...props} plan={plan} />}</Loaded>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { gap: 2, paddingVertical: 1 },
  name: { width: 92, flexShrink: 0 },
  square: { flex: 1, minWidth: 0, minHeight: 22, justifyContent: 'center', borderRadius: 6 },
  rule: { borderTopWidth: 1, marginVertical: 4 },
});
