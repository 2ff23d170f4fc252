import type { PersonalDetails } from '@gig/core/people/schemas';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClockField, TextField } from '../../components/form/fields';
import type { Form } from '../../components/form/useForm';
import { useMembership } from '../../stores/session';
import { CallButton } from './CallButton';

/** They are somebody else's, so the device must not offer its owner's. */
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

export function TheirNameField<Typed extends { displayName: string }>({
  form,
}: {
  form: Form<Typed>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...AS_TYPED}
      form={form}
      name={'displayName' as Path<Typed>}
      label={t('people.name')}
      help={t('people.nameHelp')}
      autoCapitalize="words"
    />
  );
}

export function DetailFields<Typed extends Partial<PersonalDetails>>({
  form,
  memberId,
}: {
  form: Form<Typed>;
  memberId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { modules } = useMembership().organisation;
  const field = (name: keyof PersonalDetails): { form: Form<Typed>; name: Path<Typed> } => ({
    form,
    name: name as Path<Typed>,
  });
  return (
    <>
      <TextField {...field('email')} {...AS_TYPED} label={t('people.email')} inputMode="email" />
      <TextField
        {...field('phone')}
        {...AS_TYPED}
        label={t('people.phone')}
        help={t('people.contactHelp')}
        inputMode="tel"
        trailing={memberId ? <CallButton memberId={memberId} /> : undefined}
      />
      {modules.time && (
        <TextField
          {...field('payrollNumber')}
          {...AS_TYPED}
          label={t('people.payrollNumber')}
          help={t('people.payrollNumberHelp')}
        />
      )}
      <ClockField
        {...field('firstDay')}
        mode="date"
        label={t('people.started')}
        help={t('people.startedHelp')}
      />
    </>
  );
}
