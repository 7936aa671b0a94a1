import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import type { Write } from './queries';

/** Checks the form, sends it, and puts the server's field errors beside their fields. */
export function submitWith<Values extends FieldValues, Input, Checked extends Input, Result>(
  form: UseFormReturn<Values, unknown, Checked>,
  write: Pick<Write<Input, Result>, 'mutate' | 'isPending'>,
  onSuccess?: (result: Result, sent: Input) => void,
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
