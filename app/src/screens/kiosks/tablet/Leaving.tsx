import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { leaveWithPin } from '../../../services/kiosks/tablet';
import { PinPad } from './PinPad';

export function Leaving({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PinPad
      title={t('kiosks.leaving.title')}
      prompt={t('kiosks.leaving.prompt')}
      hint={t('kiosks.leaving.hint')}
      onEnter={leaveWithPin}
      onClose={onClose}
    />
  );
}
