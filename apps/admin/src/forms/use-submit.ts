import type { UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { SubmitEvent } from 'react';
import { flushSync } from 'react-dom';
import { refusalOf } from '../data/api';
import { errorsOf } from './errors';

/** Checks and sends a form. What the form or the server refuses is shown at its field, which takes the focus. */
export function useSubmit<Values>(
  form: UseFormReturnType<Values>,
  send: (values: Values) => Promise<unknown>,
) {
  const mutation = useMutation({ mutationFn: send });
  const fieldsOf = (error: Error | null) => Object.entries(refusalOf(error)?.fields ?? {});

  function onSubmit(event: SubmitEvent<HTMLFormElement>) {
    event.preventDefault();
    if (mutation.isPending) return;
    const element = event.currentTarget;
    const focusError = () => element.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();

    mutation.reset();
    if (flushSync(form.validate).hasErrors) return focusError();
    mutation.mutate(form.getValues(), {
      onError: (error, values) => {
        const issues = fieldsOf(error).map(([field, message]) => ({ field, message }));
        flushSync(() => form.setErrors(errorsOf(issues, values)));
        focusError();
      },
    });
  }

  return {
    formProps: { onSubmit, noValidate: true },
    pending: mutation.isPending,
    /** A failure that belongs to no field. */
    failure: fieldsOf(mutation.error).some(
      ([field]) => (field.split('.')[0] ?? '') in (form.values as object),
    )
      ? null
      : mutation.error,
  };
}
