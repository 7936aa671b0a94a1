import type { ReactElement } from 'react';

import type { Icon } from '@/constants/icons';

import { WriteButton } from './button';
import { ErrorNotice } from './notice';
import type { Failure } from './remote';

interface Props {
  label: string;
  icon?: Icon;
  write: { error: Failure | null; isPending: boolean };
  onPress(): void;
}

/** A form's button, under whatever went wrong with the last try. */
export function SubmitBar({ write, ...button }: Props): ReactElement {
  return (
    <>
      <ErrorNotice error={write.error} />
      <WriteButton {...button} busy={write.isPending} />
    </>
  );
}
