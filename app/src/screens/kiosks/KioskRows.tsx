import { hasRole } from '@gig/core/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { go } from '../../navigation/go';
import { useOwnPin } from '../../services/kiosks/kiosks';
import { useMembership } from '../../stores/session';
import { OwnPinSheet } from './pins/OwnPinSheet';

/** For Settings. A worker sees nothing until a branch of theirs has a kiosk. */
export function KioskRows(): ReactElement | null {
  const { t } = useTranslation();
  const membership = useMembership();
  const { attendance, branches } = membership.organisation.modules;
  const { hasKiosk = false, hasPin } = useOwnPin().data ?? {};
  const [isChoosing, setChoosing] = useState(false);
  const manages = hasRole(membership, 'manager') && (hasKiosk || (attendance && branches));
  if (!manages && !(hasKiosk && attendance)) return null;
  return (
    <>
      <GroupedList>
        {manages && (
          <ListRow
            icon="tablet-landscape-outline"
            tone="violet"
            title={t('kiosks.heading')}
            subtitle={t('kiosks.subtitle')}
            onPress={() => go('settings.kiosks')}
          />
        )}
        {hasKiosk && (
          <ListRow
            icon="keypad-outline"
            tone="yellow"
            title={t('kiosks.ownPin.title')}
            subtitle={t(hasPin ? 'kiosks.ownPin.change' : 'kiosks.ownPin.none')}
            onPress={() => setChoosing(true)}
          />
        )}
      </GroupedList>
      {isChoosing && <OwnPinSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
