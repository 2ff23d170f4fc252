import type { Option } from '../../components/PickerSheet';
import { useMembers } from '../../services/people';

export function useActivePeople(): Option[] {
  const { data = [] } = useMembers();
  return data
    .filter(({ status }) => status === 'active')
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
}
