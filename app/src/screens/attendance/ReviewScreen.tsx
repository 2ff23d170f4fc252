import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/ListScreen';
import { EmptyState } from '../../components/states';
import { go } from '../../navigation/go';
import { useRecordsToReview } from '../../services/attendance/records';
import { RecordRow } from './RecordRow';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useRecordsToReview();
  const openLog = { label: t('attendance.review.openLog'), onPress: () => go('attendance.main', {}) };
  return (
    <ListScreen
      title={t('attendance.review.title')}
      subtitle={t('attendance.review.subtitle')}
      list={list}
      renderItem={(record) => <RecordRow record={record} by="personAndDay" />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          hint={t('attendance.review.empty')}
          action={openLog}
        />
      }
    />
  );
}
