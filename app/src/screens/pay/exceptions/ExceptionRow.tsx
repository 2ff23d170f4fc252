import { lacksStart } from '@gig/core/attendance/standing';
import type { PayException, Selection } from '@gig/core/pay/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { showFailure } from '../../../components/Toast';
import { TouchableBlock } from '../../../components/Touchable';
import { joinFacts } from '../../../locales/format';
import { go } from '../../../navigation/go';
import { useAttempt } from '../../../services/api/useAttempt';
import { draftMissingHours } from '../../../services/pay/payroll';
import { useMembership } from '../../../stores/session';
import { space } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { showOutcome } from './approving';
import { describeException } from './describe';
import type { Fixing } from './FixSheet';

export const KIND_ICON_SIZE = 34;

type Fix = Exclude<Fixing['fix'], 'draftAll'> | 'draft' | 'open';

/** The likeliest comes last, at the edge. */
function fixesFor({ kind, records, entries, mayDecide }: PayException, hasAttendance: boolean): Fix[] {
  if (!mayDecide) return [];
  const isOneOpenEntry =
    new Set(entries.map(({ groupId }) => groupId)).size === 1 &&
    entries.every(({ status }) => status !== 'approved');
  switch (kind) {
    case 'no_hours':
      return ['waive', records.some(lacksStart) ? 'open' : 'draft'];
    case 'no_checkout':
      return hasAttendance ? ['waive', 'checkOut'] : ['waive', 'open'];
    case 'running_timer':
      return ['edit'];
    case 'differs':
      return ['accept', isOneOpenEntry ? 'edit' : 'open'];
    case 'open_request':
      return ['decide'];
    default:
      return ['open', 'approve'];
  }
}

interface Props {
  exception: PayException;
  scope: Selection;
  onBegin: (fixing: Fixing) => void;
}

export function ExceptionRow({ exception, scope, onBegin }: Props): ReactElement {
  const { t } = useTranslation();
  const { modules } = useMembership().organisation;
  const { isPhone } = useLayout();
  const { attempt, busy } = useAttempt(showFailure);
  const { displayName, memberId, weekStart, week, mayDecide } = exception;
  const [when, ...facts] = describeException(exception);
  const check = modules.attendance && week && t(`pay.weeks.check.${week}`);
  const fixes = fixesFor(exception, modules.attendance);
  const openWeek = (): void => go('time.person', { memberId, week: weekStart });

  async function draft(): Promise<void> {
    showOutcome('drafted', await draftMissingHours({ ...scope, exceptions: [exception] }));
  }

  function begin(fix: Fix): void {
    if (fix === 'open') openWeek();
    else if (fix === 'draft') void attempt(draft);
    else onBegin({ fix, exceptions: [exception] });
  }

  return (
    <Row wrap style={[styles.row, !isPhone && styles.underTitle]} testID={`exception:${exception.kind}`}>
      <TouchableBlock label={`${displayName}, ${when}`} onPress={openWeek} style={styles.words}>
        <Text variant="label">{displayName}</Text>
        <Text variant="secondary">
          {joinFacts(when, ...facts, check, !mayDecide && t('time.review.ownWeek'))}
        </Text>
      </TouchableBlock>
      <Row wrap style={styles.fixes}>
        {fixes.map((fix, place) => (
          <Button
            key={fix}
            guarded
            size="small"
            kind={place === fixes.length - 1 ? 'soft' : 'plain'}
            label={t(`pay.fix.${fix}`)}
            spokenLabel={`${t(`pay.fix.${fix}`)}: ${displayName}, ${when}`}
            busy={busy && fix === 'draft'}
            onPress={() => begin(fix)}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.xs, rowGap: 0 },
  underTitle: { marginLeft: KIND_ICON_SIZE + space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 220, justifyContent: 'center' },
  fixes: { marginLeft: 'auto', maxWidth: '100%' },
});
