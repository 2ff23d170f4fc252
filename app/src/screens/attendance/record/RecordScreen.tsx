import type { AttendanceRecord, RecordDetail, RecordTimes } from '@gig/core/attendance/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Fact } from '../../../components/GroupedList';
import { Column, Halves, Section } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Slot } from '../../../components/Slot';
import { Loaded } from '../../../components/states';
import { Text } from '../../../components/Text';
import { showFailure, showToast } from '../../../components/Toast';
import { formatDay, formatMoment, joinFacts } from '../../../locales/format';
import { useScreenParams } from '../../../navigation/go';
import { useAttempt } from '../../../services/api/useAttempt';
import { markReviewed, useRecordDetail, useRecordsToReview } from '../../../services/attendance/records';
import { useZone } from '../../../services/clock';
import { useMembership } from '../../../stores/session';
import { useLayout } from '../../../theme/useLayout';
import { RecordChips } from '../RecordChips';
import { AskSheet } from '../requests/AskSheet';
import { useBranchName } from '../useBranchName';
import { CorrectionSheet, VoidSheet } from './CorrectionSheets';
import { formatDistance, formatLength, formatSpan, formatTimes, marksOf } from '../describe';
import { RecordHistory } from './RecordHistory';

/** About a metre. */
const COORDINATE_DIGITS = 5;

function PunchFacts({ record, end }: { record: AttendanceRecord; end: 'in' | 'out' }): ReactElement {
  const { t } = useTranslation();
  const hasBranch = !!useBranchName(record);
  const [at, phoneAt] = [record[`${end}At`], record[`${end}PhoneAt`]];
  const [lat, lng] = [record[`${end}Lat`], record[`${end}Lng`]];
  const [accuracyM, distanceM] = [record[`${end}AccuracyM`], record[`${end}DistanceM`]];
  const missing = t(record.status === 'open' ? 'attendance.record.notYet' : 'attendance.record.noCheckOut');
  return (
    <Section title={t(`attendance.record.${end}`)}>
      <Card>
        <Fact label={t('attendance.record.time')} value={at ? formatMoment(at, record.timeZone) : missing} />
        {!!record[`${end}KioskId`] && (
          <Fact label={t('attendance.record.madeAt')} value={t('attendance.kiosk')} />
        )}
        {!!phoneAt && (
          <Fact label={t('attendance.record.phoneTime')} value={formatMoment(phoneAt, record.timeZone)} />
        )}
        {hasBranch && distanceM !== null && (
          <Fact label={t('attendance.record.distance')} value={formatDistance(distanceM)} />
        )}
        {lat !== null && lng !== null ? (
          <>
            <Fact
              label={t('attendance.record.accuracy')}
              value={
                accuracyM === null
                  ? t('attendance.record.unknown')
                  : t('attendance.record.plusMinus', { distance: formatDistance(accuracyM) })
              }
            />
            <Fact
              label={t('attendance.record.position')}
              value={[lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DIGITS)).join(', ')}
            />
          </>
        ) : (
          !!at && <Fact label={t('attendance.record.position')} value={t('attendance.record.noReading')} />
        )}
      </Card>
    </Section>
  );
}

function Meanings({ record }: { record: AttendanceRecord }): ReactElement | null {
  const { t } = useTranslation();
  const marks = marksOf(record);
  if (marks.length === 0) return null;
  return (
    <Section title={t('attendance.record.marks')}>
      <Card>
        {marks.map(({ label, tone, meaning }) => (
          <Column key={label} gap="none">
            <Text variant="label" ink={tone}>
              {label}
            </Text>
            <Text variant="secondary">{meaning}</Text>
          </Column>
        ))}
      </Card>
    </Section>
  );
}

function NextToReview({ after }: { after: string }): ReactElement | null {
  const { t } = useTranslation();
  const [, setParams] = useScreenParams<'attendance.record'>();
  const { data: waiting } = useRecordsToReview();
  const next = waiting?.find(({ id }) => id !== after);
  return next ? (
    <Button
      guarded
      icon="arrow-forward"
      label={t('attendance.review.next')}
      onPress={() => setParams({ id: next.id })}
    />
  ) : null;
}

type OpenSheet =
  { name: 'void' | 'ask' } | { name: 'correct'; suggested?: Partial<RecordTimes>; addsCheckOut?: boolean };

function Details({ record }: { record: RecordDetail }): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const Pair = useLayout().isPhone ? Column : Halves;
  const { attempt, busy } = useAttempt(showFailure);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = (): void => setSheet(null);
  const accept = (): void =>
    void attempt(() =>
      markReviewed(record).then(() => showToast({ title: t('attendance.review.accepted') })),
    );
  const { mayCorrect, needsReview, voided } = record;
  const [wasToReview] = useState(mayCorrect && needsReview);
  const isOwn = useMembership().member.id === record.memberId;
  const length = formatLength(record);
  const lacksCheckOut = !voided && record.flags.includes('no_checkout');

  return (
    <>
      <Card shape="hero">
        <Column gap="none">
          <Text variant="heroTitle">
            {length ? formatSpan(record, record.timeZone) : formatTimes(record)}
          </Text>
          {!!length && <Text ink="secondary">{length}</Text>}
        </Column>
        {record.timeZone !== zone && (
          <Text variant="secondary">{t('attendance.record.zone', { zone: record.timeZone })}</Text>
        )}
        <RecordChips record={record}>
          {mayCorrect && needsReview && <Chip icon="flag-outline" label={t('attendance.toReview')} />}
        </RecordChips>
        {mayCorrect && (lacksCheckOut || needsReview) && (
          <Pair>
            {lacksCheckOut && (
              <Button
                guarded
                icon="log-out-outline"
                label={t('attendance.form.addCheckOut')}
                onPress={() => setSheet({ name: 'correct', addsCheckOut: true })}
              />
            )}
            {needsReview && (
              <Button
                guarded
                kind={lacksCheckOut ? 'soft' : 'primary'}
                icon="checkmark"
                label={t('attendance.review.accept')}
                onPress={accept}
                busy={busy}
              />
            )}
          </Pair>
        )}
        {mayCorrect && (
          <Halves>
            {!voided && (
              <Button
                guarded
                kind="soft"
                icon="create-outline"
                label={t('attendance.form.correct')}
                onPress={() => setSheet({ name: 'correct' })}
              />
            )}
            <Button
              guarded
              kind={voided ? 'soft' : 'softDanger'}
              icon={voided ? 'refresh-outline' : 'ban-outline'}
              label={t(voided ? 'attendance.form.restore' : 'attendance.form.void')}
              onPress={() => setSheet({ name: 'void' })}
            />
          </Halves>
        )}
        {isOwn && !mayCorrect && !voided && (
          <Button
            guarded
            kind="soft"
            icon="create-outline"
            label={t('attendance.requests.wrong')}
            onPress={() => setSheet({ name: 'ask' })}
          />
        )}
        {wasToReview && !needsReview && <NextToReview after={record.id} />}
        <Slot name="attendance.underRecord" props={{ record }} />
      </Card>
      <Meanings record={record} />
      <Pair>
        <PunchFacts record={record} end="in" />
        <PunchFacts record={record} end="out" />
      </Pair>
      <RecordHistory record={record} onUseTime={(suggested) => setSheet({ name: 'correct', suggested })} />
      {sheet?.name === 'correct' && (
        <CorrectionSheet
          record={record}
          suggested={sheet.suggested}
          addsCheckOut={sheet.addsCheckOut}
          onClose={close}
        />
      )}
      {sheet?.name === 'ask' && <AskSheet record={record} onClose={close} />}
      {sheet?.name === 'void' && <VoidSheet record={record} onClose={close} />}
    </>
  );
}

export function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ id }] = useScreenParams<'attendance.record'>();
  const detail = useRecordDetail(id);
  const { data } = detail;
  const branchName = useBranchName(data);
  return (
    <Screen
      narrow
      title={data?.displayName ?? t('attendance.record.title')}
      subtitle={data && joinFacts(formatDay(data.day, 'withYear'), branchName)}
    >
      <Loaded from={detail}>{(record) => <Details key={record.id} record={record} />}</Loaded>
    </Screen>
  );
}
