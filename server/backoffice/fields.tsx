import { type InputHTMLAttributes, type ReactElement, type ReactNode, use, useId } from 'react';

import { type FieldCode, isFieldCode } from '@contract/errors';

import { allValues, CurrentForm, firstValue, HIDDEN } from './form-state';

const PROBLEMS: Partial<Record<FieldCode, string>> = {
  REQUIRED: 'Fill this in.',
  TOO_SHORT: 'This is too short.',
  TOO_LONG: 'This is too long.',
  BAD_CHARACTER: 'This holds a character that cannot be saved.',
  INVALID_EMAIL: 'This is not an email address.',
  EMAIL_TAKEN: 'Someone else here has this email.',
  WEAK_PASSWORD: 'This password is too weak.',
  WRONG_PASSWORD: 'This is not your password.',
  PASSWORDS_DIFFER: 'The two passwords differ.',
  INVALID_DATE: 'Give a real date, as YYYY-MM-DD.',
};

export function showProblem(error: string): string {
  return isFieldCode(error) ? (PROBLEMS[error] ?? 'This is not valid.') : error;
}

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  /** Which one, for a field that repeats. */
  index?: number;
}

interface ControlProps {
  id: string;
  name: string;
  defaultValue: string | undefined;
  autoFocus: boolean;
  'aria-invalid': true | undefined;
  'aria-describedby': string | undefined;
}

/** A field that repeats has one, without its number. A form that only filters has none. */
function CarriedLabel({ name, label, index }: FieldProps): ReactElement | null {
  if (index || !(HIDDEN.key in use(CurrentForm).values)) return null;
  const text = index === 0 ? label.replace(' 1 ', ' ') : label;
  return <input type="hidden" name={HIDDEN.label + name} value={text} />;
}

function Field(props: FieldProps & { control(props: ControlProps): ReactElement }): ReactElement {
  const { name, label, hint, index, control } = props;
  const { values, errors } = use(CurrentForm);
  const id = useId();
  const error = errors[index === undefined ? name : `${name}.${index}`];
  const problem = error && showProblem(error);
  const note = [problem, hint].filter(Boolean).join(' ');
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {control({
        id,
        name,
        defaultValue: allValues(values, name)[index ?? 0],
        // The browser scrolls to the first one, which may be far down a phone's screen.
        autoFocus: Boolean(problem),
        'aria-invalid': problem ? true : undefined,
        'aria-describedby': note ? `${id}.note` : undefined,
      })}
      {note && <small id={`${id}.note`}>{note}</small>}
      <CarriedLabel {...{ name, label, index }} />
    </div>
  );
}

export function Input(props: FieldProps & InputHTMLAttributes<HTMLInputElement>): ReactElement {
  const { name, label, hint, index, ...attributes } = props;
  return (
    <Field
      {...{ name, label, hint, index }}
      control={(control) => <input {...control} {...attributes} />}
    />
  );
}

export function TextArea(
  props: FieldProps & { rows: number; required?: boolean; lang?: string },
): ReactElement {
  const { rows, required, lang } = props;
  return (
    <Field
      {...props}
      control={(control) => <textarea {...control} {...{ rows, required, lang }} />}
    />
  );
}

/** `options` are values that name themselves, or names by value. */
export function Select(
  props: FieldProps & { options: string[] | Record<string, string> },
): ReactElement {
  const { options } = props;
  const named = Array.isArray(options)
    ? options.map((option) => [option, option])
    : Object.entries(options);
  return (
    <Field
      {...props}
      control={(control) => (
        <select {...control}>
          {named.map(([value, name]) => (
            <option key={value} value={value}>
              {name}
            </option>
          ))}
        </select>
      )}
    />
  );
}

export function Checkbox({ name, label }: FieldProps): ReactElement {
  const { values } = use(CurrentForm);
  return (
    <label className="checkbox">
      <input type="checkbox" name={name} defaultChecked={values[name] === 'on'} />
      {label}
    </label>
  );
}

/** Any number of `options`, which are labels by value. They stand in columns, or in a `row` if short, or a `list` if long. */
export function Checkboxes(
  props: FieldProps & { options: Record<string, ReactNode>; layout?: 'row' | 'list' },
): ReactElement {
  const { name, label, hint, options, layout } = props;
  const { values, errors } = use(CurrentForm);
  const note = errors[name] ?? hint;
  const ticked = new Set(allValues(values, name));
  return (
    <fieldset className={layout ? `choices in-${layout}` : 'choices'}>
      <legend>{label}</legend>
      {Object.entries(options).map(([value, text]) => (
        <label key={value} className="radio checkbox">
          <input type="checkbox" name={name} value={value} defaultChecked={ticked.has(value)} />
          <span>{text}</span>
        </label>
      ))}
      {note && <small>{note}</small>}
    </fieldset>
  );
}

/** `options` are names by value. The first is chosen until another is. */
export function Radios({
  name,
  label,
  hint,
  options,
}: FieldProps & { options: Record<string, string> }): ReactElement {
  const { values, errors } = use(CurrentForm);
  const chosen = firstValue(values, name) ?? Object.keys(options)[0];
  return (
    <fieldset>
      <legend>{label}</legend>
      {Object.entries(options).map(([value, text]) => (
        <label key={value} className="radio">
          <input type="radio" name={name} value={value} defaultChecked={value === chosen} />
          {text}
        </label>
      ))}
      <small>{errors[name] ?? hint}</small>
    </fieldset>
  );
}

/** Carries a value through the form unseen. */
export function Hidden({ name, index = 0 }: Pick<FieldProps, 'name' | 'index'>): ReactElement {
  const { values } = use(CurrentForm);
  return <input type="hidden" name={name} value={allValues(values, name)[index] ?? ''} />;
}
