import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../../components/GroupedList';
import { ListScreen } from '../../../components/ListScreen';
import { EmptyState } from '../../../components/states';
import { go, useScreenParams } from '../../../navigation/go';
import { useRequestsToDecide } from '../../../services/attendance/requests';
import { RequestRow } from './RequestRow';
import { RequestSheet } from './RequestSheet';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ request }, setParams] = useScreenParams<'attendance.requests'>();
  const openLog = { label: t('attendance.review.openLog'), onPress: () => go('attendance.main', {}) };
  return (
    <ListScreen
      narrow
      title={t('attendance.home.requests')}
      subtitle={t('attendance.requests.subtitle')}
      list={useRequestsToDecide()}
      renderItem={(each) => (
        <GroupedList>
          <RequestRow request={each} onOpen={(id) => setParams({ request: id })} />
        </GroupedList>
      )}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          hint={t('attendance.requests.empty')}
          action={openLog}
        />
      }
    >
      {!!request && <RequestSheet id={request} onClose={() => setParams({ request: undefined })} />}
    </ListScreen>
  );
}
