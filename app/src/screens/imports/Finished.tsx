import type { ImportKind } from '@gig/core/imports/kinds';
import type { ImportResult } from '@gig/core/imports/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Screen } from '../../components/Screen';
import { go } from '../../navigation/go';
import { useMembership } from '../../stores/session';
import { describeCounts } from './describe';

const showRecords: Record<ImportKind, () => void> = {
  people: () => go('people.main'),
  branches: () => go('branches.main'),
  holidays: () => go('settings.workCalendar'),
  shifts: () => go('schedule.main'),
};

/** Leads on in the order in which a firm moves in: branches, people, shifts, and then signing in. */
export function Finished({ kind, result }: { kind: ImportKind; result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { modules } = useMembership().organisation;
  const people = { label: t('imports.title.people'), onPress: () => go('people.import') };
  const shifts = { label: t('imports.title.shifts'), onPress: () => go('schedule.import') };
  const cards = { label: t('imports.finished.cards'), onPress: () => go('people.welcome') };
  const nextOf: Record<ImportKind, Action[]> = {
    branches: [people],
    people: modules.attendance ? [shifts, cards] : [cards],
    shifts: [cards],
    holidays: [],
  };
  const steps = [...nextOf[kind], { label: t(`imports.finished.${kind}`), onPress: showRecords[kind] }];
  return (
    <Screen narrow title={t(`imports.title.${kind}`)}>
      <Callout tone="success" title={t('imports.finished.title')} message={describeCounts(result)} />
      {steps.map(({ label, onPress }, place) => (
        <Button
          key={label}
          kind={place === 0 ? 'primary' : 'secondary'}
          label={label}
          onPress={() => {
            // Or the section's tab would still show this.
            navigation.goBack();
            onPress();
          }}
        />
      ))}
    </Screen>
  );
}
