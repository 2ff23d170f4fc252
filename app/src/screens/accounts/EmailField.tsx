import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import type { Form } from '../../components/form/useForm';

export function EmailField<Typed extends { email: string }>({ form }: { form: Form<Typed> }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name={'email' as Path<Typed>}
      label={t('accounts.email')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
    />
  );
}
