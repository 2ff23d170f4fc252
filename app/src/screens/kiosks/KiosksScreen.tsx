import type { Kiosk } from '@gig/core/kiosks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Toggle } from '../../components/form/Toggle';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { formatMoment, joinFacts } from '../../locales/format';
import { go } from '../../navigation/go';
import { useManagedBranches } from '../../services/branches/branches';
import { useZone } from '../../services/clock';
import { revokeKiosk, useKiosks, useOwnPin } from '../../services/kiosks/kiosks';
import { useMembership } from '../../stores/session';
import { SetUpSheet } from './SetUpSheet';

function RevokeSheet({ kiosk, onClose }: { kiosk: Kiosk; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isLost, setLost] = useState(false);
  return (
    <ConfirmSheet
      danger
      title={t('kiosks.revoke.title', { name: kiosk.name })}
      message={t('kiosks.revoke.message')}
      confirmLabel={t('kiosks.revoke.action')}
      onConfirm={() => revokeKiosk(kiosk.id, isLost)}
      onClose={onClose}
    >
      <Toggle
        label={t('kiosks.revoke.lost')}
        help={t('kiosks.revoke.lostHelp')}
        value={isLost}
        onChange={setLost}
      />
    </ConfirmSheet>
  );
}

export function KiosksScreen(): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const { modules } = useMembership().organisation;
  const [kiosks, branches, ownPin] = [useKiosks(), useManagedBranches(), useOwnPin().data];
  const [isSettingUp, setSettingUp] = useState(false);
  const [revoking, setRevoking] = useState<Kiosk | null>(null);
  const setUp =
    modules.attendance && branches.length > 0
      ? { label: t('kiosks.setUp.open'), onPress: () => setSettingUp(true) }
      : undefined;
  const addBranch =
    modules.attendance && modules.branches
      ? { label: t('kiosks.addBranch'), onPress: () => go('branches.main') }
      : undefined;

  return (
    <Screen narrow title={t('kiosks.heading')} subtitle={t('kiosks.subtitle')} action={setUp}>
      <Loaded from={kiosks}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="tablet-landscape-outline"
              hint={t(setUp ? 'kiosks.empty' : 'kiosks.needsBranch')}
              action={setUp ?? addBranch}
            />
          ) : (
            <GroupedList>
              {items.map((kiosk) => (
                <ListRow
                  key={kiosk.id}
                  icon="tablet-landscape-outline"
                  tone="violet"
                  title={kiosk.name}
                  subtitle={joinFacts(
                    kiosk.branchName,
                    t('kiosks.heard', { moment: formatMoment(kiosk.heardAt, zone) }),
                  )}
                  trailing={
                    <Button
                      kind="softDanger"
                      size="small"
                      label={t('kiosks.revoke.action')}
                      spokenLabel={t('kiosks.revoke.named', { name: kiosk.name, branch: kiosk.branchName })}
                      onPress={() => setRevoking(kiosk)}
                    />
                  }
                />
              ))}
            </GroupedList>
          )
        }
      </Loaded>
      <GroupedList>
        <ListRow
          icon="keypad-outline"
          tone="yellow"
          title={t('kiosks.pins.title')}
          subtitle={t('kiosks.pins.purpose')}
          onPress={() => go('settings.kioskPins')}
        />
      </GroupedList>
      {isSettingUp && (
        <SetUpSheet branches={branches} hasPin={!!ownPin?.hasPin} onClose={() => setSettingUp(false)} />
      )}
      {revoking && <RevokeSheet kiosk={revoking} onClose={() => setRevoking(null)} />}
    </Screen>
  );
}
