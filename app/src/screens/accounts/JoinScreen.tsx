import { peopleRoutes } from '@gig/core/people/routes';
import { redemption } from '@gig/core/people/schemas';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Submit } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/Text';
import { enterOrganisation } from '../../services/session/session';
import { call } from '../../services/api/http';
import { useMayCreateOrganisation } from '../../services/accounts/queries';
import { dropInvite, holdInvite } from '../../services/session/pendingInvite';
import { usePendingInvite } from '../../stores/pendingInvite';
import { useSession } from '../../stores/session';
import { AccountFooter } from './AccountFooter';
import { InviteCodeField } from './InviteCodeField';
import { useInviteOffer } from './useInviteOffer';
import { WelcomeCard } from './WelcomeCard';

/** The code is kept until there is an account to join with. */
function Invitation({ code }: { code: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openedAt] = useState(Date.now);
  function goOn(screen: 'signUp' | 'signIn'): void {
    if (code) holdInvite(code, openedAt);
    navigation.navigate(screen, undefined, { pop: true });
  }
  return (
    <WelcomeCard title={t('accounts.join.title')} subtitle={t('accounts.join.needsAccount')}>
      <Button label={t('accounts.signIn.toSignUp')} onPress={() => goOn('signUp')} />
      <Button kind="secondary" label={t('accounts.signUp.toSignIn')} onPress={() => goOn('signIn')} />
    </WelcomeCard>
  );
}

function JoinForm({ code }: { code: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm(redemption, { code: code ?? '' }, async (body): Promise<void> => {
    if (refusal) throw refusal;
    await enterOrganisation((await call(peopleRoutes.redeem, { body })).orgId);
  });
  const { offer, refusal } = useInviteOffer(useWatch({ control: form.control, name: 'code' }));
  const mayFound = useMayCreateOrganisation();
  const pending = usePendingInvite((invite) => invite.code);
  const { setValue } = form;
  useEffect(() => {
    if (code) setValue('code', code);
    if (!pending) return;
    if (!code) navigation.setParams({ code: pending });
    dropInvite();
  }, [code, pending, navigation, setValue]);

  return (
    <WelcomeCard
      title={t('accounts.join.title')}
      subtitle={t(code ? 'accounts.join.hasCode' : 'accounts.join.subtitle')}
    >
      <InviteCodeField form={form} />
      {offer && (
        <Callout
          tone="info"
          icon="business-outline"
          title={offer.organisationName}
          message={t(offer.branchName ? 'accounts.join.offerAt' : 'accounts.join.offer', {
            role: t(`accounts.join.as.${offer.role}`),
            branch: offer.branchName ?? '',
          })}
        >
          {!!offer.name && (
            <Text variant="label" ink="info">
              {t('accounts.join.named', { name: offer.name })}
            </Text>
          )}
        </Callout>
      )}
      <Submit form={form} submitLabel={t('accounts.join.submit')} />
      {mayFound && (
        <Button
          kind="secondary"
          icon="business-outline"
          label={t('accounts.join.toCreate')}
          onPress={() => navigation.navigate('createOrganisation', undefined, { pop: true })}
        />
      )}
      <AccountFooter />
    </WelcomeCard>
  );
}

export function JoinScreen(): ReactElement {
  const { code } = (useRoute().params ?? {}) as { code?: unknown };
  const linked = typeof code === 'string' ? code : undefined;
  const isSignedIn = useSession((session) => session.token !== null);
  return isSignedIn ? <JoinForm code={linked} /> : <Invitation key={linked} code={linked} />;
}
