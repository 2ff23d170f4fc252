import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Filter, type FilterValue } from '../../../components/Filter';
import { useMembers } from '../../../services/people/people';
import { usePersonLabels } from '../../../services/people/personLabels';

const NOBODY = 'none';

/** There may be thousands of people, so they are read only to choose one or to name the one chosen. */
export function AssigneeFilter({ value, onChange }: FilterValue): ReactElement {
  const { t } = useTranslation();
  const [wasOpened, setOpened] = useState(false);
  const members = useMembers(wasOpened || (!!value && value !== NOBODY));
  const labelOf = usePersonLabels(members.data);
  const people = (members.data ?? []).map((member) => ({ value: member.id, label: labelOf(member) }));
  return (
    <Filter
      title={t('tasks.filters.assignee')}
      anyLabel={t('tasks.filters.anyone')}
      icon="person-outline"
      options={[{ value: NOBODY, label: t('tasks.unassigned') }, ...people]}
      source={members}
      onOpen={() => setOpened(true)}
      value={value}
      onChange={onChange}
    />
  );
}
