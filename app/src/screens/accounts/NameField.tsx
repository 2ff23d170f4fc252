import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import type { Form } from '../../components/form/useForm';

export function NameField<Typed extends { displayName: string }>({
  form,
}: {
  form: Form<Typed>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name={'displayName' as Path<Typed>}
      label={t('accounts.name')}
      help={t('accounts.nameHelp')}
      icon="person-outline"
      autoCapitalize="words"
      autoComplete="name"
    />
  );
}
