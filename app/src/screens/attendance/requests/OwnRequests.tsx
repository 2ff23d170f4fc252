import { plusDays } from '@gig/core/days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { GroupedList } from '../../../components/GroupedList';
import { Section } from '../../../components/layout';
import { PickerSheet } from '../../../components/PickerSheet';
import { formatDay } from '../../../locales/format';
import { useScreenParams } from '../../../navigation/go';
import { useOwnHistory } from '../../../services/attendance/punches';
import { useOwnRequests } from '../../../services/attendance/requests';
import { useToday } from '../../../services/clock';
import { formatTimes } from '../describe';
import { AskSheet } from './AskSheet';
import { RequestRow } from './RequestRow';
import { RequestSheet } from './RequestSheet';

const MISSED = 'missed';
const REJECTED_SHOWN_DAYS = 14;

/** The heading of a person's own records, with the way to ask for a correction, under the requests that still matter. */
export function OwnRequests(): ReactElement {
  const { t } = useTranslation();
  const [{ ask, request }, setParams] = useScreenParams<'attendance.main'>();
  const [isChoosing, setChoosing] = useState(false);
  const since = plusDays(useToday(), -REJECTED_SHOWN_DAYS);
  const records = (useOwnHistory().data ?? []).filter(({ voided }) => !voided);
  const requests = (useOwnRequests().data ?? []).filter(
    ({ status, day }) => status === 'pending' || (status === 'rejected' && day >= since),
  );
  const record = records.find(({ id }) => id === ask);
  const options = [
    { value: MISSED, label: t('attendance.requests.missed'), detail: t('attendance.requests.missedDetail') },
    ...records.map((each) => ({ value: each.id, label: formatDay(each.day), detail: formatTimes(each) })),
  ];
  const start = (): void => (records.length > 0 ? setChoosing(true) : setParams({ ask: MISSED }));

  return (
    <>
      {requests.length > 0 && (
        <Section title={t('attendance.requests.own')}>
          <GroupedList>
            {requests.map((each) => (
              <RequestRow key={each.id} isOwn request={each} onOpen={(id) => setParams({ request: id })} />
            ))}
          </GroupedList>
        </Section>
      )}
      <Section
        title={t('attendance.history.title')}
        trailing={<Button kind="soft" size="small" label={t('attendance.requests.forgot')} onPress={start} />}
      />
      {isChoosing && (
        <PickerSheet
          title={t('attendance.requests.which')}
          options={options}
          selected={[]}
          onChange={([chosen]) => setParams({ ask: chosen })}
          onClose={() => setChoosing(false)}
        />
      )}
      {(record || ask === MISSED) && (
        <AskSheet key={ask} record={record} onClose={() => setParams({ ask: undefined })} />
      )}
      {!!request && <RequestSheet id={request} onClose={() => setParams({ request: undefined })} />}
    </>
  );
}
