import type { Option } from '../../components/PickerSheet';
import { useMembers } from '../../services/people/people';
import { usePersonLabels } from '../../services/people/personLabels';

export function useActivePeople(): Option[] {
  const { data } = useMembers();
  const labelOf = usePersonLabels(data);
  return (data ?? [])
    .filter(({ status }) => status === 'active')
    .map((member) => ({ value: member.id, label: labelOf(member) }));
}
