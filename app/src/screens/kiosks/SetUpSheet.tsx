import type { Branch } from '@gig/core/branches/schemas';
import { newKiosk, newPin, PIN_LENGTH } from '@gig/core/kiosks/schemas';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Callout } from '../../components/Callout';
import { PickerField, TextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/Text';
import { useUnsentCount } from '../../services/accounts/queries';
import { locator } from '../../services/device/location';
import type { LocationProblem } from '../../services/device/locationResult';
import { chooseOwnPin, startKiosk, usePinHolders } from '../../services/kiosks/kiosks';
import { PinField } from './pins/PinField';

interface Props {
  branches: Branch[];
  hasPin: boolean;
  onClose: () => void;
}

/** The manager needs a PIN of their own, as that is the way out of kiosk mode. */
export function SetUpSheet({ branches, hasPin, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const unsent = useUnsentCount();
  const [needsPin] = useState(!hasPin);
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  const schema = newKiosk.extend({ pin: needsPin ? newPin : z.string() });
  const onlyBranch = branches.length === 1 ? branches[0] : undefined;
  const initial = { branchId: onlyBranch?.id ?? '', name: t('kiosks.setUp.usualName') as string, pin: '' };
  const form = useForm(schema, initial, async ({ pin, ...kiosk }) => {
    // The device asks for its permission now, while a manager is there to give it. The position is not kept.
    const located = await locator.read();
    setProblem('problem' in located ? located.problem : null);
    if ('problem' in located) return;
    if (needsPin) await chooseOwnPin(pin);
    await startKiosk(kiosk);
  });
  const branchId = useWatch({ control: form.control, name: 'branchId' });
  const holders = usePinHolders(branchId || undefined).data?.items ?? [];
  const withoutPin = branchId ? holders.filter((person) => !person.hasPin).length : 0;

  return (
    <FormSheet
      form={form}
      title={t('kiosks.setUp.title')}
      submitLabel={t('kiosks.setUp.start')}
      onClose={onClose}
    >
      {problem && (
        <Callout
          tone="danger"
          icon="location-outline"
          title={t(`attendance.location.${problem}.title`)}
          message={t(problem === 'insecure' ? 'kiosks.setUp.needsHttps' : 'kiosks.setUp.needsLocation')}
        />
      )}
      <Text>{t('kiosks.setUp.message')}</Text>
      <PickerField
        form={form}
        name="branchId"
        label={t('common.branch')}
        options={branches.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <TextField form={form} name="name" label={t('kiosks.setUp.name')} help={t('kiosks.setUp.nameHelp')} />
      {needsPin && (
        <PinField
          form={form}
          name="pin"
          label={t('kiosks.setUp.pin')}
          help={t('kiosks.setUp.pinHelp', { digits: PIN_LENGTH })}
        />
      )}
      {withoutPin > 0 && (
        <Callout tone="info" message={t('kiosks.setUp.withoutPin', { count: withoutPin })} />
      )}
      {unsent > 0 && <Callout tone="warning" message={t('settings.signOut.unsent', { count: unsent })} />}
    </FormSheet>
  );
}
