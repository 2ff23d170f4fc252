import { useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAccountWatch, useIsByCard } from '../../services/accounts/queries';
import { MembershipContext } from '../../stores/session';
import { UnsentList } from '../sync';
import { AccountFooter } from './AccountFooter';
import { WelcomeCard } from './WelcomeCard';

export function AccessRemovedScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = use(MembershipContext)?.organisation;
  const isByCard = useIsByCard();
  useAccountWatch();
  if (!organisation) return null;
  return (
    <WelcomeCard
      title={t('accounts.removed.title')}
      subtitle={t('accounts.removed.subtitle', { name: organisation.name })}
    >
      <UnsentList />
      {!isByCard && <Button label={t('accounts.joinAnother')} onPress={() => navigation.navigate('join')} />}
      <AccountFooter exceptOrgId={organisation.id} />
    </WelcomeCard>
  );
}
