import { type ReactElement, type ReactNode, use } from 'react';

import { sha256 } from '../platform/secrets';
import { Hidden } from './fields';
import { CurrentForm, type FormValues, HIDDEN, type ReturnedForm } from './form-state';
import { ReturnedNotice } from './returned';
import { fingerprint, type Shown, valuesOf } from './shown';
import { Viewer } from './viewer';

interface FormProps {
  action: string;
  button: string;
  tone?: 'danger' | 'outline' | 'ticked' | 'unticked';
  /** What the page shows of the record. An edit form starts from it too. */
  shown?: Shown;
  /** What a new record's form starts from. */
  initial?: FormValues;
  hasFile?: boolean;
  /** They follow the main button, which must come first to be the one that Enter presses. */
  otherButtons?: ReactNode;
  /** A long list that belongs to the form, and would push its buttons out of sight. */
  below?: ReactNode;
  children?: ReactNode;
}

function useReturned(action: string): ReturnedForm | undefined {
  const { returned } = use(Viewer);
  return returned?.action === action ? returned : undefined;
}

export function Form({
  action,
  button,
  tone,
  shown = {},
  initial,
  hasFile,
  otherButtons,
  below,
  children,
}: FormProps): ReactElement {
  const { url, formKey, staff } = use(Viewer);
  const returned = useReturned(action);
  const hidden = {
    [HIDDEN.action]: action,
    [HIDDEN.key]: formKey,
    [HIDDEN.page]: url,
    [HIDDEN.shown]: fingerprint(shown),
  };
  // A form that comes back keeps its own, since its fields still rest on what it first showed.
  const values = { ...hidden, ...(returned?.values ?? initial ?? valuesOf(shown)) };
  return (
    <form
      method="post"
      action={action}
      encType={hasFile ? 'multipart/form-data' : undefined}
      data-returned={returned && true}
    >
      {/* After Back, a browser refills a fresh page with what was typed in the old one, if the
          form's first names match. That must not happen once it was sent, or the record changed. */}
      <input
        type="hidden"
        disabled
        name={`_${sha256(`${hidden[HIDDEN.shown]} ${staff?.lastActedAt}`).slice(0, 8)}`}
      />
      {returned && <ReturnedNotice returned={returned} />}
      <CurrentForm value={{ values, errors: returned?.errors ?? {} }}>
        {Object.keys(hidden).map((name) => (
          <Hidden key={name} name={name} />
        ))}
        {children}
        <div className="buttons">
          <button className={tone}>{button}</button>
          {otherButtons}
        </div>
        {below}
      </CurrentForm>
    </form>
  );
}

/** Keeps a rare action, or one that cannot be undone, behind a second click, with no script. */
export function Confirm(props: FormProps & { summary: string }): ReactElement {
  const { summary, action, tone = 'danger' } = props;
  return (
    <details className={`confirm ${tone}`} open={useReturned(action) !== undefined}>
      <summary>{summary}</summary>
      <Form {...props} tone={tone} />
    </details>
  );
}

interface RedrawProps {
  action: string;
  /** The field by which the action's `isRedraw` knows it. */
  name: string;
  /** The part of the page to come back to. */
  anchor: string;
  children: ReactNode;
}

/** Posts a form, complete or not, to have it drawn again without being saved. */
export function RedrawButton({ action, name, anchor, children }: RedrawProps): ReactElement {
  return (
    <button
      className="outline"
      name={name}
      value="on"
      formAction={`${action}#${anchor}`}
      formNoValidate
    >
      {children}
    </button>
  );
}
