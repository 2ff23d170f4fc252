import type { Role } from '@gig/core/people/schemas';
import type { ReactElement } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '../../components/form/fields';
import type { Form } from '../../components/form/useForm';

export function RoleField<Typed extends { role?: Role }>({
  form,
  roles,
}: {
  form: Form<Typed>;
  roles: Role[];
}): ReactElement {
  const { t } = useTranslation();
  const name = 'role' as Path<Typed>;
  const chosen = useWatch({ control: form.control, name }) as Role;
  const choices = roles.map((role) => ({ value: role, label: t(`common.roles.${role}`) }));
  return (
    <ChipsField
      form={form}
      name={name}
      label={t('people.role')}
      help={t(`people.roleHelp.${chosen}`)}
      choices={choices}
    />
  );
}
