import type { PlannedShift } from '@gig/core/calendar/shifts';
import type { PlannedLeave } from '@gig/core/schedule/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/i18n';
import { nameOtherZone } from '../../../locales/zones';
import { groupBy, type Plan } from '../../../services/schedule/plan';
import type { Tone } from '../../../theme/palette';
import { space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import {
  describeAbsence,
  describeLeave,
  describeWarning,
  formatTimes,
  letterOf,
  nameOfHolder,
  templateOf,
  timesOf,
  toneOfTimes,
} from '../describe';
import type { Spot } from '../shift/shiftForm';
import { shiftLook } from '../shiftLook';
import { Cell, Handle } from './surface';
import type { HandMoves } from './useHand';

/** What one block of a cell shows: a shift, several open ones that are alike, leave, or nothing. */
interface Block {
  shift?: PlannedShift;
  /** In this row's branch, and so the row's to move. */
  isHere?: boolean;
  label: string;
  face?: {
    tone: Tone;
    isFirm: boolean;
    title: string;
    detail?: string;
    letter?: string;
    isTroubled?: boolean;
  };
}

export interface CellContext {
  plan: Plan;
  hand: HandMoves;
  /** The shift that is about to be moved. */
  cutId: string | undefined;
  isMonth: boolean;
  /** Of a shift at another branch. */
  nameOfPlace: (shift: PlannedShift) => string;
}

function shiftBlock(
  { plan, nameOfPlace }: CellContext,
  spot: Spot,
  where: string,
  shift: PlannedShift,
  count: number,
): Block {
  const isHere = plan.placeOf(shift) === spot.branch.id;
  const times = timesOf(shift);
  const templates = isHere ? spot.branch.templates : [];
  const name = isHere ? templateOf(times, templates)?.name : nameOfPlace(shift);
  const zoneName = nameOtherZone(shift.timeZone, spot.branch.zone);
  const many = count > 1 ? `×${count}` : undefined;
  // Overtime belongs to the week, and stands beside the person's hours.
  const troubles = plan.warningsOf(shift).filter(({ kind }) => kind !== 'overtime');
  const absence = isHere ? describeAbsence(plan, shift) : undefined;
  const [first] = isHere && !absence ? troubles : [];
  const trouble =
    first && (first.kind === 'rest' ? t('schedule.warnings.shortRest') : describeWarning(first));
  const words = [
    where,
    name,
    formatTimes(times),
    zoneName,
    many,
    !shift.published && t('schedule.draft'),
    ...troubles.map(describeWarning),
    absence?.label,
  ];
  return {
    shift,
    isHere,
    label: words.filter(Boolean).join(', '),
    face: {
      tone: absence?.tone ?? (isHere ? toneOfTimes(times) : 'neutral'),
      isFirm: shift.published,
      title: formatTimes(times),
      detail: absence?.label ?? trouble ?? [zoneName ?? name, many].filter(Boolean).join(' '),
      letter: letterOf(times, templates) + (count > 1 ? count : ''),
      isTroubled: !!trouble || absence?.tone === 'danger',
    },
  };
}

function emptyBlock(where: string, leave: PlannedLeave | undefined): Block {
  const label = t('schedule.addAt', { where });
  if (!leave) return { label };
  const detail = describeLeave(leave);
  return {
    label: `${label}, ${detail}`,
    face: { tone: 'neutral', isFirm: leave.status === 'approved', title: '', detail },
  };
}

function blocksAt(context: CellContext, spot: Spot, date: string): Block[] {
  const { plan } = context;
  const { branch, day, memberId } = spot;
  const where = [nameOfHolder(plan, memberId), !memberId && branch.id && branch.name, date]
    .filter(Boolean)
    .join(', ');
  const shifts = memberId
    ? plan.shiftsOf(memberId).filter((shift) => shift.day === day)
    : plan.shiftsAt(branch.id, day).filter((shift) => !shift.memberId);
  if (shifts.length === 0) return [emptyBlock(where, memberId ? plan.leaveOn(memberId, day) : undefined)];
  const alike = groupBy(shifts, ({ start, end, published }) => start + end + published);
  return [...alike.values()].flatMap(([first, ...rest]) =>
    first ? shiftBlock(context, spot, where, first, rest.length + 1) : [],
  );
}

function Face({
  face,
  isMonth,
  isCut,
}: {
  face: NonNullable<Block['face']>;
  isMonth: boolean;
  isCut: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const { tone, isFirm, title, detail, letter, isTroubled } = face;
  const look = [shiftLook(colors, tone, isFirm), isCut && styles.cut];
  const warning = isTroubled && <Icon name="warning" size={11} ink={tone === 'danger' ? tone : 'warning'} />;
  if (isMonth)
    return (
      <View aria-hidden style={[styles.square, look]}>
        {letter ? (
          <Text variant="tiny" ink={tone} numberOfLines={1} ellipsizeMode="clip">
            {letter}
          </Text>
        ) : (
          <Icon name="airplane-outline" size={12} ink={tone} />
        )}
        {warning}
      </View>
    );
  return (
    <View aria-hidden style={[styles.block, look]}>
      {!!title && (
        <Text variant="tiny" ink={tone} numberOfLines={2}>
          {title}
        </Text>
      )}
      <View style={styles.detail}>
        {warning}
        {!title && <Icon name="airplane-outline" size={12} ink={tone} />}
        {!!detail && (
          <Text variant="secondary" ink={tone} numberOfLines={title ? 1 : 2} style={styles.small}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

interface Props {
  context: CellContext;
  spot: Spot;
  /** The day, in words. */
  date: string;
  row: number;
  column: number;
  /** False for somebody who cannot be given a shift. */
  takesShifts: boolean;
}

export function DayCell({ context, spot, date, row, column, takesShifts }: Props): ReactElement {
  const { hand, isMonth, cutId } = context;
  return (
    <Cell row={row} column={column} onDrop={takesShifts ? (isCopy) => hand.drop(spot, isCopy) : undefined}>
      {/* Keyed by place, so that the focus stays in the cell as a shift comes or goes. */}
      {blocksAt(context, spot, date).map(({ shift, isHere, label, face }, index) => (
        <Handle
          key={index}
          onDrag={shift && isHere ? () => hand.drag(shift) : undefined}
          onCommand={(command) => hand.command(command, spot, isHere ? shift : undefined)}
          label={label}
          onPress={shift || takesShifts ? () => hand.press(spot, shift) : undefined}
        >
          {face && <Face face={face} isMonth={isMonth} isCut={!!shift && shift.id === cutId} />}
        </Handle>
      ))}
    </Cell>
  );
}

const styles = StyleSheet.create({
  cut: { opacity: 0.4 },
  block: {
    minHeight: 38,
    margin: 3,
    justifyContent: 'center',
    paddingHorizontal: space.xs + 2,
    paddingVertical: 2,
  },
  square: {
    minHeight: 32,
    marginHorizontal: 1,
    marginVertical: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  small: { fontSize: 11, lineHeight: 14 },
});
