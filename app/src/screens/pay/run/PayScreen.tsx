import { plusDays, type Day } from '@gig/core/days';
import { day } from '@gig/core/fields';
import { periodOf } from '@gig/core/pay/periods';
import type { PayPeriod } from '@gig/core/pay/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton, IconButton } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Row, Section } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Loaded, NotLoaded } from '../../../components/states';
import { useScreenParams } from '../../../navigation/go';
import { useToday } from '../../../services/clock';
import { useFileSettings } from '../../../services/pay/files';
import { usePayPeriods, usePayroll } from '../../../services/pay/payroll';
import { useMembership } from '../../../stores/session';
import { BranchFilter } from '../../branches';
import { formatState } from '../describe';
import { Exceptions } from '../exceptions/Exceptions';
import { FileSheet } from '../file/FileSheet';
import { FileWarnings } from '../file/FileWarnings';
import { PeriodPicker } from '../PeriodPicker';
import { PaySettingsSheet } from '../settings/PaySettingsSheet';
import { EarlierHours } from './EarlierHours';
import { NextStepBar } from './NextStepBar';
import { PayGrid } from './PayGrid';

function PayRun({ period }: { period: PayPeriod }): ReactElement {
  const { t } = useTranslation();
  const { modules } = useMembership().organisation;
  const today = useToday();
  const [params, setParams] = useScreenParams<'pay.main'>();
  const [sheet, setSheet] = useState<'file' | 'settings'>();
  const query = { from: period.from, to: period.to, branchId: modules.branches ? params.branch : undefined };
  const payroll = usePayroll(query);
  const { data: fileSettings } = useFileSettings();
  const show = (date: Day): void => setParams({ day: date });
  const close = (): void => setSheet(undefined);

  return (
    <Screen
      title={t('pay.title')}
      trailing={
        <>
          <HeaderButton
            icon="document-text-outline"
            label={t('pay.file.title')}
            onPress={() => setSheet('file')}
          />
          <HeaderButton
            icon="options-outline"
            label={t('pay.settings.title')}
            onPress={() => setSheet('settings')}
          />
        </>
      }
      footer={
        payroll.data && (
          <NextStepBar
            payroll={payroll.data}
            query={query}
            format={fileSettings?.format}
            onAllBranches={() => setParams({ branch: undefined })}
            onShow={show}
          />
        )
      }
    >
      <Row wrap>
        <Row>
          <IconButton
            icon="chevron-back"
            label={t('pay.previous')}
            onPress={() => show(plusDays(period.from, -1))}
          />
          <PeriodPicker value={period} onChange={({ from }) => show(from)} />
          <IconButton
            icon="chevron-forward"
            label={t('pay.next')}
            disabled={period.to >= today && !period.closed}
            onPress={() => show(plusDays(period.to, 1))}
          />
        </Row>
        <BranchFilter offersNone value={query.branchId} onChange={(branch) => setParams({ branch })} />
        <Chip
          label={formatState(period)}
          tone={period.closed ? 'success' : 'info'}
          icon={period.closed ? 'lock-closed-outline' : 'lock-open-outline'}
        />
      </Row>
      <Loaded from={payroll}>
        {(data) => (
          <>
            {data.openBefore ? (
              <EarlierHours period={data} />
            ) : (
              <Exceptions payroll={data} scope={query} withWeeks />
            )}
            {fileSettings && <FileWarnings payroll={data} settings={fileSettings} />}
            <Section title={t('pay.grid.title')}>
              <PayGrid key={period.from} payroll={data} />
            </Section>
          </>
        )}
      </Loaded>
      {sheet === 'file' && fileSettings && (
        <FileSheet settings={fileSettings} query={query} onClose={close} />
      )}
      {sheet === 'settings' && <PaySettingsSheet onClose={close} />}
    </Screen>
  );
}

export function PayScreen(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const [params] = useScreenParams<'pay.main'>();
  const { data, error, retry } = usePayPeriods();
  if (!data) {
    return (
      <Screen title={t('pay.title')}>
        <NotLoaded error={error} retry={retry} />
      </Screen>
    );
  }
  const date = day.safeParse(params.day).data ?? data.next.from;
  const listed = data.items.find(({ from, to }) => from <= date && date <= to);
  return <PayRun period={listed ?? periodOf(organisation, date)} />;
}
