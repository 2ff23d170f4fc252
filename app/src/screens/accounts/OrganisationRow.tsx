import type { Membership } from '@gig/core/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/GroupedList';
import { goToLanding } from '../../navigation/landing';
import { chooseOrganisation } from '../../services/session/session';
import { currentMembership } from '../../stores/session';

/** Switches to one of the person's organisations. */
export function OrganisationRow({ member, organisation }: Membership): ReactElement {
  const { t } = useTranslation();
  const isActive = member.status === 'active';
  function open(): void {
    if (currentMembership()?.member.id === member.id) goToLanding();
    else chooseOrganisation(organisation.id);
  }
  return (
    <ListRow
      icon="business-outline"
      tone={isActive ? 'accent' : 'neutral'}
      title={organisation.name}
      subtitle={t(isActive ? `common.roles.${member.role}` : 'accounts.removed.title')}
      onPress={open}
    />
  );
}
