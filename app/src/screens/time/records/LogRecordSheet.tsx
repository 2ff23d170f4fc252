import type { FinishedRecord, PartToLog } from '@gig/core/time/partsToLog';
import { dayIn } from '@gig/core/zone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Sheet } from '../../../components/Sheet';
import { NotLoaded } from '../../../components/states';
import { useMembership } from '../../../stores/session';
import { EntrySheet } from '../entry/EntrySheet';
import { usePartsToLog } from './unloggedRecords';

interface Props {
  record: FinishedRecord;
  onClose: () => void;
}

function PartByPart({ record, onClose, parts }: Props & { parts: PartToLog[] }): ReactElement {
  const { t } = useTranslation();
  const { member, organisation } = useMembership();
  const [index, setIndex] = useState(0);
  const part = parts[index];
  const next = (): void => (index + 1 < parts.length ? setIndex(index + 1) : onClose());

  if (!part) {
    return (
      <Sheet
        title={t('time.records.title')}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <Callout tone="success" message={t('time.records.covered')} />
      </Sheet>
    );
  }
  const isOneOfMany = parts.length > 1;
  return (
    <EntrySheet
      key={index}
      person={member}
      date={dayIn(part.span.start, organisation.timeZone)}
      span={part.span}
      entry={part.entry}
      branchId={record.branchId}
      title={t('time.records.title')}
      subtitle={isOneOfMany ? t('time.records.part', { part: index + 1, parts: parts.length }) : undefined}
      notice={part.kind === 'whole' ? undefined : t(`time.records.${part.kind}`)}
      footer={isOneOfMany && <Button guarded kind="plain" label={t('time.records.skip')} onPress={next} />}
      onSaved={next}
      onClose={onClose}
    />
  );
}

/** The entry form, filled in from a record. It never offers hours that are logged already. */
export function LogRecordSheet({ record, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: found, error, retry } = usePartsToLog(record);
  // Found once: saving one part changes what is logged, which must not renumber the rest.
  const [parts, setParts] = useState(found);
  if (found && !parts) setParts(found);

  if (parts) return <PartByPart record={record} parts={parts} onClose={onClose} />;
  return (
    <Sheet title={t('time.records.title')} onClose={onClose}>
      <NotLoaded error={error} retry={retry} />
    </Sheet>
  );
}
