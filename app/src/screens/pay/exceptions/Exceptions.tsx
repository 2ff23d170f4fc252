import {
  exceptionKinds,
  type ExceptionKind,
  type PayException,
  type Payroll,
  type Selection,
} from '@gig/core/pay/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { GroupedList } from '../../../components/GroupedList';
import { IconSquare } from '../../../components/Icon';
import { Column, Row, Section } from '../../../components/layout';
import { Heading, Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { isWeek, lookOfKind } from './describe';
import { ExceptionRow, KIND_ICON_SIZE } from './ExceptionRow';
import { FixSheet, type Fixing } from './FixSheet';

const FIRST_ROWS = 3;
const MORE_ROWS = 20;

interface GroupProps {
  kind: ExceptionKind;
  exceptions: PayException[];
  /** Also of those that the server did not list. */
  count: number;
  scope: Selection;
  onBegin: (fixing: Fixing) => void;
}

const fixesForMany: Partial<Record<ExceptionKind, ('waive' | 'accept' | 'draftAll' | 'approve')[]>> = {
  no_hours: ['waive', 'draftAll'],
  no_checkout: ['waive'],
  differs: ['accept'],
  rejected: ['approve'],
  unsubmitted: ['approve'],
  unapproved: ['approve'],
};

function FixesForMany({ kind, exceptions: listed, count, onBegin }: GroupProps): ReactElement | null {
  const { t } = useTranslation();
  const exceptions = listed.filter(({ mayDecide }) => mayDecide);
  if (exceptions.length < 2) return null;
  // Only records with no hours can be settled without naming each.
  const countOfAll = kind === 'no_hours' && count > listed.length ? count : undefined;
  return (
    <Row wrap style={{ marginLeft: 'auto' }}>
      {fixesForMany[kind]?.map((fix) => (
        <Button
          key={fix}
          guarded
          size="small"
          kind="secondary"
          label={t(`pay.fix.many.${fix}`, { count: countOfAll ?? exceptions.length })}
          onPress={() => onBegin({ fix, exceptions, countOfAll })}
        />
      ))}
    </Row>
  );
}

function Group(props: GroupProps): ReactElement {
  const { kind, exceptions, count, ...row } = props;
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <Column gap="none" style={styles.group}>
      <Row wrap style={styles.heading}>
        <Row gap="md" style={styles.title}>
          <IconSquare name={lookOfKind[kind].icon} tone={lookOfKind[kind].tone} size={KIND_ICON_SIZE} />
          <Column grow gap="none">
            <Heading level={3} variant="rowTitle">
              {t(`pay.exceptions.${kind}.title`, { count })}
            </Heading>
            <Text variant="secondary">{t(`pay.exceptions.${kind}.help`)}</Text>
          </Column>
        </Row>
        <FixesForMany {...props} />
      </Row>
      {exceptions.slice(0, shown).map((exception) => (
        <ExceptionRow key={exception.id} exception={exception} {...row} />
      ))}
      {exceptions.length > shown ? (
        <Button
          kind="plain"
          size="small"
          label={t('common.table.showMore')}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      ) : (
        count > exceptions.length && (
          <Text variant="secondary" center>
            {t('pay.exceptions.unlisted')}
          </Text>
        )
      )}
    </Column>
  );
}

interface Props {
  payroll: Payroll;
  scope: Selection;
  /** Also the weeks that are not approved, other than those that one press approves. */
  withWeeks?: boolean;
}

/** What stands between the punches and pay, by kind, each with its fix. */
export function Exceptions({ payroll, scope, withWeeks }: Props): ReactElement {
  const { t } = useTranslation();
  // Held here, as a row may go while its sheet is open.
  const [fixing, setFixing] = useState<Fixing>();
  const groups = exceptionKinds
    .filter((kind) => withWeeks || !isWeek({ kind }))
    .map((kind) => {
      const listed = payroll.exceptions.filter((exception) => exception.kind === kind);
      const exceptions = listed.filter(({ week }) => week !== 'matches');
      // Those that match are listed last, so with any of them in the list, all the others are.
      const count =
        exceptions.length < listed.length ? exceptions.length : (payroll.exceptionCounts[kind] ?? 0);
      return { kind, exceptions, count };
    })
    .filter(({ exceptions }) => exceptions.length > 0);
  return (
    <>
      {groups.length > 0 && (
        <Section title={t('pay.exceptions.title')}>
          <GroupedList>
            {groups.map((group) => (
              <Group key={group.kind} {...group} scope={scope} onBegin={setFixing} />
            ))}
          </GroupedList>
        </Section>
      )}
      {fixing && <FixSheet {...fixing} scope={scope} onClose={() => setFixing(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: space.sm },
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
