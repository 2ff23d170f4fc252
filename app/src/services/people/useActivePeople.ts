import { useMembers } from './people';
import { usePersonLabels } from './personLabels';

/** As options to pick from. */
export function useActivePeople(): { value: string; label: string }[] {
  const { data } = useMembers();
  const labelOf = usePersonLabels(data);
  return (data ?? [])
    .filter(({ status }) => status === 'active')
    .map((member) => ({ value: member.id, label: labelOf(member) }));
}
