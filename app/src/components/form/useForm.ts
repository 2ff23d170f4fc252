import { Refusal } from '@gig/core/errors';
import { wordMessage } from '../../locales/messages';
import { useEffect, useRef } from 'react';
import {
  useForm as useHookForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { explain } from '../../services/api/http';
import { resolverFor } from './resolver';

export interface Form<Typed extends FieldValues> {
  control: Control<Typed>;
  setValue: UseFormReturn<Typed>['setValue'];
  getValues: UseFormReturn<Typed>['getValues'];
  reset: UseFormReturn<Typed>['reset'];
  submit: () => void;
}

/**
 * A form checked by a schema from core. A `Refusal` from `onSubmit` shows at the fields that it names, and any other
 * failure above the button. What was typed stays either way.
 */
export function useForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  initial: NoInfer<Typed>,
  onSubmit: (values: Checked) => Promise<unknown>,
): Form<Typed> {
  const form = useHookForm({ resolver: resolverFor(schema), defaultValues: initial as DefaultValues<Typed> });
  const isSubmitting = useRef(false);

  // One field's error can be put right in another, as an end date's is by moving the start.
  const { subscribe, trigger, clearErrors } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, errors = {} }) => {
          if (!name || Object.keys(errors).length === 0) return;
          clearErrors('root');
          void trigger();
        },
      }),
    [subscribe, trigger, clearErrors],
  );

  function showFailure(error: unknown): void {
    const fields = error instanceof Refusal ? error.fieldMessages() : [];
    const known = fields.filter(([name]) => name in initial);
    for (const [name, message] of known)
      form.setError(name as Path<Typed>, { message: wordMessage(message) }, { shouldFocus: true });
    if (known.length === 0) form.setError('root', { message: explain(error) });
  }

  async function submit(): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        showFailure(error);
      }
    })();
    isSubmitting.current = false;
  }

  const { setValue, getValues, reset } = form;
  return {
    control: form.control as unknown as Control<Typed>,
    setValue,
    getValues,
    reset,
    submit: () => void submit(),
  };
}
