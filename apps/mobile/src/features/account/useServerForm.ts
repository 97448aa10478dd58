import { valibotResolver } from '@hookform/resolvers/valibot';
import { ApiError } from '@skingrade/contract';
import { useMutation } from '@tanstack/react-query';
import { useForm, type DefaultValues, type Path } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

interface Options<Values> {
  schema: GenericSchema<Values>;
  initial: DefaultValues<Values>;
  send: (values: Values) => Promise<unknown>;
  /** Not called if the user has left the form meanwhile. */
  onDone?: () => void;
}

const refusalOf = (error: Error | null) =>
  error instanceof ApiError && error.failure.kind === 'refused' ? error.failure : undefined;

/** A form that the contract's schema checks first, and whose refused fields show the server's messages. */
export function useServerForm<Values extends Record<string, string>>({
  schema,
  initial,
  send,
  onDone,
}: Options<Values>) {
  const form = useForm<Values>({
    defaultValues: initial,
    resolver: valibotResolver(schema),
  });
  const refusedFields = (error: Error | null) =>
    Object.entries(refusalOf(error)?.fields ?? {}).filter(([name]) => name in initial);

  const { mutate, reset, error, isPending, isSuccess } = useMutation({
    mutationFn: send,
    meta: { showsOwnError: true },
    // The mutation holds the password.
    gcTime: 0,
    onError(failure) {
      for (const [name, message] of refusedFields(failure)) {
        form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      }
    },
  });

  return {
    form,
    submit: () => {
      if (!isPending) void form.handleSubmit((values) => mutate(values, { onSuccess: onDone }), reset)();
    },
    reset,
    busy: isPending,
    done: isSuccess,
    /** A failure that belongs to no field. */
    problem: refusedFields(error).length === 0 ? error?.message : undefined,
    code: refusalOf(error)?.code,
  };
}
