import { inNameOrder } from '@gig/core/names';
import type { SignInCard } from '@gig/core/people/waysIn';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Toggle } from '../../components/form/Toggle';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { joinFacts } from '../../locales/format';
import { useAttempt } from '../../services/api/useAttempt';
import { printPage } from '../../services/device/printPage';
import { serverUrl } from '../../services/device/serverUrl';
import { useMembers } from '../../services/people/people';
import { usePersonLabels } from '../../services/people/personLabels';
import { cardLink } from '../../services/people/waysIn';
import { useMembership } from '../../stores/session';
import { cardsPage } from './cardsPage';
import { QrCode } from './QrCode';
import { useBranchNames } from './useBranchNames';

const THIS_DEVICE_ALONE = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:|$)/;

/** Cards that were just issued. One alone can be scanned off the screen. */
export function CardsSheet({ cards, onClose }: { cards: SignInCard[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const { data: members } = useMembers();
  const labelOf = usePersonLabels(members);
  const nameBranches = useBranchNames();
  const { attempt, busy, error } = useAttempt();
  const [forApp, setForApp] = useState(Platform.OS !== 'web');
  const count = cards.length;
  const only = count === 1 ? cards[0] : undefined;

  /** Branch by branch, as that is how they are handed out. */
  function print(): Promise<void> {
    const memberOf = new Map(members?.map((member) => [member.id, member]));
    const printed = cards.map((card) => {
      const member = memberOf.get(card.memberId);
      const branch = (member?.homeBranchId && nameBranches([member.homeBranchId])) || '';
      const displayName = member ? labelOf(member) : card.displayName;
      return { ...card, displayName, branch, facts: joinFacts(branch, member?.payrollNumber) };
    });
    const inOrder = inNameOrder(printed, ({ branch, displayName }) => `${branch} ${displayName}`);
    return printPage(cardsPage(inOrder, organisation, forApp));
  }

  const footer = (
    <>
      {!!error && <Callout tone="danger" message={error} />}
      <Button
        icon="print-outline"
        label={t('people.cards.print')}
        onPress={() => void attempt(print)}
        busy={busy}
      />
    </>
  );
  return (
    <Sheet
      title={t('people.cards.ready', { count })}
      subtitle={only?.displayName}
      onClose={onClose}
      footer={footer}
    >
      {only && (
        <QrCode text={cardLink(only, forApp)} label={t('people.cards.code', { name: only.displayName })} />
      )}
      <Text>{t('people.cards.handOut', { count })}</Text>
      {THIS_DEVICE_ALONE.test(serverUrl) && (
        <Callout tone="warning" message={t('people.cards.unreachable', { address: serverUrl })} />
      )}
      <Toggle
        label={t('people.cards.forApp')}
        help={t('people.cards.forAppHelp')}
        value={forApp}
        onChange={setForApp}
      />
    </Sheet>
  );
}
