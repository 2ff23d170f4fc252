import type { IssuedPin, PinHolder } from '@gig/core/kiosks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Row } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { EmptyState, Loaded } from '../../../components/states';
import type { TableColumns } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { raiseTapGuard } from '../../../components/tapGuard';
import { showFailure } from '../../../components/Toast';
import { go, useScreenParams } from '../../../navigation/go';
import { useAttempt } from '../../../services/api/useAttempt';
import { issuePins, usePinHolders } from '../../../services/kiosks/kiosks';
import { useMembers } from '../../../services/people/people';
import { usePersonLabels } from '../../../services/people/personLabels';
import { BranchFilter } from '../../branches';
import { IssuedPinsSheet } from './IssuedPinsSheet';

const NOBODY: ReadonlySet<string> = new Set();

/** Gives a name that tells two people of one name apart, so that each gets their own slip. */
function useNameOf(): (id: string, name: string) => string {
  const members = useMembers().data;
  const labelOf = usePersonLabels(members);
  const byId = new Map(members?.map((member) => [member.id, member]));
  return (id, name) => {
    const member = byId.get(id);
    return member ? labelOf(member) : name;
  };
}

export function PinsScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ branchId }, setParams] = useScreenParams<'settings.kioskPins'>();
  const holders = usePinHolders(branchId);
  const nameOf = useNameOf();
  const { attempt, busy } = useAttempt(showFailure);
  const [ticked, setTicked] = useState(NOBODY);
  const [isReplacing, setReplacing] = useState(false);
  const [issued, setIssued] = useState<IssuedPin[] | null>(null);

  const people = holders.data?.items ?? [];
  const chosen = people.filter(({ id, hasPin }) => (ticked.size > 0 ? ticked.has(id) : !hasPin));
  const losing = chosen.filter(({ hasPin }) => hasPin).length;
  const issue = (): Promise<void> =>
    issuePins({ memberIds: chosen.map(({ id }) => id), replace: losing > 0 }, (pins) => {
      // A second tap would land on Done.
      raiseTapGuard();
      setTicked(NOBODY);
      setReplacing(false);
      setIssued(pins.map((each) => ({ ...each, displayName: nameOf(each.memberId, each.displayName) })));
    });

  const stateOf = ({ hasPin }: PinHolder): string => t(hasPin ? 'kiosks.pins.has' : 'kiosks.pins.hasNone');
  const columns: TableColumns<PinHolder> = [
    { key: 'name', title: t('kiosks.pins.person'), text: ({ id, displayName }) => nameOf(id, displayName) },
    {
      key: 'pin',
      title: t('kiosks.pins.pin'),
      text: stateOf,
      draw: (person) => (
        <Row>
          <Chip label={stateOf(person)} tone={person.hasPin ? 'success' : 'warning'} />
        </Row>
      ),
    },
  ];
  const footer = chosen.length > 0 && (
    <Button
      icon="keypad-outline"
      label={t(ticked.size > 0 ? 'kiosks.pins.giveTicked' : 'kiosks.pins.giveMissing', {
        count: chosen.length,
      })}
      onPress={() => (losing > 0 ? setReplacing(true) : void attempt(issue))}
      busy={busy}
    />
  );

  return (
    <Screen narrow title={t('kiosks.pins.title')} subtitle={t('kiosks.pins.subtitle')} footer={footer}>
      <Row>
        <BranchFilter
          value={branchId}
          onChange={(id) => {
            setTicked(NOBODY);
            setParams({ branchId: id });
          }}
        />
      </Row>
      <Loaded from={holders}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="people-outline"
              hint={t('kiosks.pins.empty')}
              action={{ label: t('kiosks.pins.addPeople'), onPress: () => go('people.main') }}
            />
          ) : (
            <DataTable
              label={t('kiosks.pins.title')}
              columns={columns}
              items={items}
              ticks={{ ids: ticked, onChange: setTicked }}
            />
          )
        }
      </Loaded>
      {isReplacing && (
        <ConfirmSheet
          title={t('kiosks.pins.replaceTitle', { count: losing })}
          message={t('kiosks.pins.replaceMessage', { count: losing })}
          confirmLabel={t('kiosks.pins.replace')}
          onConfirm={issue}
          onClose={() => setReplacing(false)}
        />
      )}
      {issued && <IssuedPinsSheet pins={issued} onClose={() => setIssued(null)} />}
    </Screen>
  );
}
