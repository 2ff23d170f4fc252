import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import type { Form } from '../../components/form/useForm';

export function InviteCodeField<Typed extends { code?: string }>({
  form,
}: {
  form: Form<Typed>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name={'code' as Path<Typed>}
      label={t('accounts.join.code')}
      help={t('accounts.join.codeHelp')}
      icon="ticket-outline"
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
    />
  );
}
