import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet';
import { NotLoaded } from '../../../components/states';
import { useRecordDetail } from '../../../services/attendance/records';
import { CorrectionSheet } from './CorrectionSheets';

export function CheckOutSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data, error, retry } = useRecordDetail(id);
  return data ? (
    <CorrectionSheet addsCheckOut record={data} onClose={onClose} />
  ) : (
    <Sheet title={t('attendance.form.addCheckOut')} onClose={onClose}>
      <NotLoaded error={error} retry={retry} />
    </Sheet>
  );
}
