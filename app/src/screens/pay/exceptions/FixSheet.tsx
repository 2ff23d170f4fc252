import type { PayException, Selection } from '@gig/core/pay/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Slot } from '../../../components/Slot';
import { joinFacts } from '../../../locales/format';
import { draftMissingHours, waiveExceptions } from '../../../services/pay/payroll';
import { StoredEntrySheet, WeekStepSheet } from '../../time';
import { ApproveSheet, showOutcome } from './approving';
import { describeException } from './describe';

/** A fix that was begun, with the exceptions as they were shown at the press. */
export interface Fixing {
  fix: 'draftAll' | 'waive' | 'accept' | 'approve' | 'checkOut' | 'edit' | 'decide';
  exceptions: PayException[];
  /** With this, it is meant for all records that have no hours, also those that are not listed. */
  countOfAll?: number;
}

interface Props extends Fixing {
  scope: Selection;
  onClose: () => void;
}

export function FixSheet({ fix, exceptions, countOfAll, scope, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [first] = exceptions;
  if (!first) return null;
  const count = countOfAll ?? exceptions.length;
  const selection = { ...scope, exceptions: countOfAll ? undefined : exceptions };
  const [record] = first.records;
  const [entry] = first.entries;

  switch (fix) {
    case 'approve':
      return <ApproveSheet scope={scope} weeks={exceptions} onClose={onClose} />;
    case 'checkOut':
      return record ? <Slot name="attendance.addCheckOut" props={{ id: record.id, onClose }} /> : null;
    case 'decide':
      return first.requestId ? (
        <Slot name="attendance.request" props={{ id: first.requestId, onClose }} />
      ) : null;
    case 'edit':
      return entry ? <StoredEntrySheet memberId={first.memberId} piece={entry} onClose={onClose} /> : null;
    case 'draftAll':
      return (
        <ConfirmSheet
          guarded
          title={t('pay.fix.draftTitle', { count })}
          message={t('pay.fix.draftMessage')}
          confirmLabel={t('pay.fix.draft')}
          onConfirm={async () => showOutcome('drafted', await draftMissingHours(selection))}
          onClose={onClose}
        />
      );
    case 'waive':
    case 'accept':
      return (
        <WeekStepSheet
          title={t(`pay.fix.${fix}Title`, { count })}
          subtitle={count === 1 ? joinFacts(first.displayName, ...describeException(first)) : undefined}
          message={t(`pay.fix.${fix}Message`)}
          confirmLabel={t(`pay.fix.${fix}Confirm`)}
          danger={fix === 'waive'}
          asks="reason"
          onConfirm={async (reason) =>
            showOutcome(
              fix === 'waive' ? 'waived' : 'accepted',
              await waiveExceptions(selection, count, reason),
            )
          }
          onClose={onClose}
        />
      );
  }
}
