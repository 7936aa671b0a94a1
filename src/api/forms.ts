import type { MutateOptions } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from './errors';

interface Sender<Input, Result> {
  isPending: boolean;
  mutate(input: Input, options: MutateOptions<Result, ApiError, Input>): void;
}

/** Checks the form, sends it, and puts the server's field errors beside their fields. */
export function submitWith<Values extends FieldValues, Input, Checked extends Input, Result>(
  form: UseFormReturn<Values, unknown, Checked>,
  write: Sender<Input, Result>,
  onSuccess?: (result: Result) => void,
): () => void {
  const send = form.handleSubmit((input) =>
    write.mutate(input, {
      onSuccess,
      onError: ({ fields }) =>
        Object.entries(fields).forEach(([name, message], index) =>
          form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
        ),
    }),
  );
  return () => {
    if (!write.isPending) void send();
  };
}

/** Whether any try so far got no answer, and so may have worked. */
export function useWasUnanswered({ error }: { error: ApiError | null }): boolean {
  const [wasUnanswered, setUnanswered] = useState(false);
  if (error?.code === 'NO_CONNECTION' && !wasUnanswered) setUnanswered(true);
  return wasUnanswered;
}

/**
 * For a form that edits a stored record. A field that she has typed in is hers, and is sent. The
 * rest follow `stored` and are not sent, which would undo what another phone has changed.
 */
export function useEditing<Values extends FieldValues, Checked extends object>(
  { subscribe, getValues, setValue, reset }: UseFormReturn<Values, unknown, Checked>,
  stored: Values | undefined,
  write: Sender<Partial<Checked>, unknown>,
): Sender<Partial<Checked>, unknown> {
  const edited = useRef(new Set<string>());
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => name && type === 'change' && edited.current.add(name),
      }),
    [subscribe],
  );
  useEffect(() => {
    if (!stored) return;
    const typed = [...edited.current].map(
      (name) => [name as Path<Values>, getValues(name as Path<Values>)] as const,
    );
    reset(stored, { keepErrors: true });
    for (const [name, value] of typed) setValue(name, value, { shouldDirty: true });
  }, [stored, getValues, setValue, reset]);

  return {
    isPending: write.isPending,
    mutate(input, options) {
      const changes = Object.entries(input).filter(([name]) => edited.current.has(name));
      write.mutate(Object.fromEntries(changes) as Partial<Checked>, {
        ...options,
        onSuccess(...results) {
          edited.current.clear();
          reset({ ...getValues(), ...input });
          options.onSuccess?.(...results);
        },
      });
    },
  };
}
