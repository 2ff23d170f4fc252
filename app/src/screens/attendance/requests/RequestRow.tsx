import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/GroupedList';
import { SyncMark } from '../../../components/SyncMark';
import { guardPress } from '../../../components/tapGuard';
import { formatDay, joinFacts } from '../../../locales/format';
import type { ListedRequest } from '../../../services/attendance/requests';
import { useUnsentWrites } from '../../../services/queue/writes';
import { toneOf } from '../../../theme/tones';
import { formatAsked } from './describe';

interface Props {
  request: ListedRequest;
  isOwn?: boolean;
  onOpen: (id: string) => void;
}

export function RequestRow({ request, isOwn, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, status, displayName } = request;
  const isOnServer = !useUnsentWrites().some(({ subject }) => subject === id);
  const day = formatDay(request.day);
  const title = isOwn ? day : displayName;
  const subtitle = joinFacts(!isOwn && day, formatAsked(request));
  const standing = t(`attendance.requests.status.${status}`);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      spokenLabel={joinFacts(title, subtitle, standing)}
      leading={!isOwn && <Avatar name={displayName} />}
      trailing={isOwn && isOnServer && <Chip label={standing} tone={toneOf.leave[status]} />}
      onPress={isOnServer ? () => guardPress(() => onOpen(id)) : undefined}
    >
      <SyncMark subject={id} />
    </ListRow>
  );
}
