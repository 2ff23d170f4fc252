import { dayRange } from '@gig/core/fields';
import { mayDecideFor } from '@gig/core/permissions';
import type { TimeStatus } from '@gig/core/time/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Capsule, StatusTabs } from '../../../components/Capsules';
import { Row } from '../../../components/layout';
import { PickerSheet } from '../../../components/PickerSheet';
import { formatDayRange } from '../../../locales/format';
import { go, useScreenParams } from '../../../navigation/go';
import { useMembers } from '../../../services/people/people';
import { usePersonLabels } from '../../../services/people/personLabels';
import { useMembership } from '../../../stores/session';
import { toneOf } from '../../../theme/tones';
import { BranchFilter } from '../../branches';
import { ToApprove } from './ToApprove';
import { WeeksByStatus } from './WeeksByStatus';

const TABS: TimeStatus[] = ['submitted', 'draft', 'approved', 'rejected'];

/** Reaches somebody who has logged nothing, or has left. */
function PersonPicker({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const { data: members = [] } = useMembers();
  const labelOf = usePersonLabels(members);
  const options = members
    .filter((person) => mayDecideFor(membership, person))
    .map((person) => ({
      value: person.id,
      label: labelOf(person),
      detail: person.status === 'deactivated' ? t('time.review.left') : undefined,
    }));
  return (
    <PickerSheet
      title={t('time.review.open')}
      options={options}
      selected={[]}
      onChange={([memberId]) => memberId && go('time.person', { memberId })}
      onClose={onClose}
    />
  );
}

export function TimesheetsScreen(): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useScreenParams<'time.review'>();
  const status = TABS.find((tab) => tab === params.status) ?? 'submitted';
  const branchId = useMembership().organisation.modules.branches ? params.branchId : undefined;
  const range = dayRange.safeParse(params).data;
  const [isPicking, setPicking] = useState(false);
  const frame = {
    title: t('time.review.title'),
    action: { label: t('time.review.open'), icon: 'search-outline', onPress: () => setPicking(true) },
  } as const;
  const filters = (
    <>
      <StatusTabs
        label={t('time.review.filter')}
        choices={TABS.map((value) => ({
          value,
          label: t(`time.review.tabs.${value}`),
          tone: toneOf.time[value],
        }))}
        value={status}
        onChange={(next) => setParams({ status: next })}
      />
      <Row wrap>
        <BranchFilter value={branchId} onChange={(next) => setParams({ branchId: next })} />
        {range && (
          <Capsule
            selected
            role="button"
            icon="close"
            label={formatDayRange(range.from, range.to)}
            onPress={() => setParams({ from: undefined, to: undefined })}
          />
        )}
      </Row>
    </>
  );

  return (
    <>
      {status === 'submitted' && !range ? (
        <ToApprove {...frame} branchId={branchId}>
          {filters}
        </ToApprove>
      ) : (
        <WeeksByStatus {...frame} status={status} query={{ branchId, ...range }}>
          {filters}
        </WeeksByStatus>
      )}
      {isPicking && <PersonPicker onClose={() => setPicking(false)} />}
    </>
  );
}
