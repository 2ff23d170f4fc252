import type { BranchCover } from '@gig/core/cover/schemas';
import { dayIn, msBetween, timeIn, type Instant } from '@gig/core/zone';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, IconSquare, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { TouchableBlock } from '../../components/Touchable';
import { formatElapsed, formatMoment, joinFacts } from '../../locales/format';
import { t } from '../../locales/i18n';
import { nameOtherZone } from '../../locales/zones';
import { go } from '../../navigation/go';
import { useZone } from '../../services/clock';
import { useMembership } from '../../stores/session';
import type { Tone } from '../../theme/palette';
import { space, TARGET } from '../../theme/tokens';
import { CallButton } from '../people';
import { FindButton, type OnFind } from './NeedList';

const SQUARE = 36;

function lookOf(branch: BranchCover): { name: IconName; tone: Tone } {
  if (branch.emptySince) return { name: 'alert-circle-outline', tone: 'danger' };
  if (branch.absentCount + branch.unfilled > 0) return { name: 'warning-outline', tone: 'warning' };
  if (branch.due === 0) return { name: 'moon-outline', tone: 'neutral' };
  return branch.in < branch.due
    ? { name: 'time-outline', tone: 'info' }
    : { name: 'checkmark-circle-outline', tone: 'success' };
}

function summarise(branch: BranchCover, at: Instant, ownZone: string): string {
  const { due, emptySince, absentCount, unfilled, others, nextStart, timeZone } = branch;
  if (emptySince) return t('cover.empty', { elapsed: formatElapsed(msBetween(emptySince, at)) });
  if (due === 0) {
    if (others > 0) return t('cover.onlyOthers', { count: others });
    if (!nextStart) return t('cover.nobodyDue');
    const when = (dayIn(nextStart, timeZone) === dayIn(at, timeZone) ? timeIn : formatMoment)(
      nextStart,
      timeZone,
    );
    return joinFacts(t('cover.nobodyDueUntil', { when }), nameOtherZone(timeZone, ownZone));
  }
  const expected = due - branch.in - absentCount - unfilled;
  return joinFacts(
    branch.in === due && t('cover.covered'),
    absentCount > 0 && t('cover.absent', { count: absentCount }),
    unfilled > 0 && t('cover.unfilled', { count: unfilled }),
    expected > 0 && t('cover.expected', { count: expected }),
    others > 0 && t('cover.others', { count: others }),
  );
}

function PersonLine({
  name,
  fact,
  children,
}: PropsWithChildren<{ name: string; fact: string }>): ReactElement {
  return (
    <Row wrap style={styles.person}>
      <Column grow gap="none" style={styles.words}>
        <Text variant="label">{name}</Text>
        <Text variant="secondary">{fact}</Text>
      </Column>
      <Row>{children}</Row>
    </Row>
  );
}

interface Props {
  branch: BranchCover;
  /** When the server looked. Lengths end there, so an old answer claims nothing about the time since. */
  at: Instant;
  /** How many people to name. */
  limit?: number;
  onFind: OnFind;
}

export function BranchStanding({ branch, at, limit = Infinity, onFind }: Props): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const name = branch.name ?? (organisation.modules.branches ? t('cover.noBranch') : organisation.name);
  const look = lookOf(branch);
  const figure = branch.due > 0 && t('cover.inOfDue', { in: branch.in, due: branch.due });
  const summary = summarise(branch, at, useZone());
  const elapsed = (since: Instant): { elapsed: string } => ({ elapsed: formatElapsed(msBetween(since, at)) });
  const absent = branch.absent.slice(0, limit);
  const overstaying = branch.overstaying.slice(0, limit);
  const unnamed = branch.absentCount + branch.overstayCount - absent.length - overstaying.length;
  return (
    <Column gap="none" testID={`cover:${name}`}>
      <TouchableBlock
        label={[name, figure, summary].filter(Boolean).join(', ')}
        onPress={() => go('attendance.main', { branchId: branch.branchId ?? undefined })}
        style={styles.head}
      >
        <IconSquare {...look} size={SQUARE} />
        <Column grow gap="none">
          <Text variant="rowTitle">{name}</Text>
          <Text
            variant={branch.emptySince ? 'label' : 'secondary'}
            ink={branch.emptySince ? 'danger' : 'secondary'}
          >
            {summary}
          </Text>
        </Column>
        {!!figure && (
          <Text variant="rowTitle" ink={look.tone} style={styles.figure}>
            {figure}
          </Text>
        )}
        <Icon name="chevron-forward" size={18} ink="secondary" />
      </TouchableBlock>
      {absent.map(({ memberId, displayName, cause, since, shiftId, coverAt }) => (
        <PersonLine
          key={memberId}
          name={displayName}
          fact={joinFacts(
            t(`cover.absence.${cause}`, elapsed(since)),
            coverAt && t('cover.coverAt', { time: timeIn(coverAt, branch.timeZone) }),
          )}
        >
          <CallButton memberId={memberId} />
          {!!shiftId && !coverAt && cause !== 'elsewhere' && (
            <FindButton what={displayName} onPress={() => onFind({ shiftId })} />
          )}
        </PersonLine>
      ))}
      {overstaying.map(({ recordId, memberId, displayName, since }) => (
        <PersonLine key={recordId} name={displayName} fact={t('cover.overstay', elapsed(since))}>
          <CallButton memberId={memberId} />
        </PersonLine>
      ))}
      {unnamed > 0 && (
        <Text variant="secondary" style={styles.indented}>
          {t('cover.andMore', { count: unnamed })}
        </Text>
      )}
    </Column>
  );
}

const indented = {
  paddingLeft: space.lg + SQUARE + space.md,
  paddingRight: space.lg,
  paddingBottom: space.sm,
};

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  figure: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  indented,
  // On a small phone, two buttons go below.
  words: { minWidth: 120 },
  person: { ...indented, minHeight: TARGET },
});
