import { PIN_LENGTH, pinChoice } from '@gig/core/kiosks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { useForm } from '../../../components/form/useForm';
import { showToast } from '../../../components/Toast';
import { chooseOwnPin } from '../../../services/kiosks/kiosks';
import { PinField } from './PinField';

export function OwnPinSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(pinChoice, { pin: '' }, async ({ pin }) => {
    await chooseOwnPin(pin);
    onClose();
    showToast({ title: t('kiosks.ownPin.saved') });
  });
  return (
    <FormSheet form={form} title={t('kiosks.ownPin.title')} submitLabel={t('common.save')} onClose={onClose}>
      <PinField
        form={form}
        name="pin"
        label={t('kiosks.ownPin.label')}
        help={t('kiosks.ownPin.help', { digits: PIN_LENGTH })}
      />
    </FormSheet>
  );
}
