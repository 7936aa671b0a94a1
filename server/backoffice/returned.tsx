import type { ReactElement } from 'react';

import { allValues, firstValue, type FormValues, HIDDEN, type ReturnedForm } from './form-state';
import { Section } from './parts';

/** Why a form has come back. */
export function ReturnedNotice({ returned }: { returned: ReturnedForm }): ReactElement | null {
  const { notice, changes, errors } = returned;
  if (!notice) return null;
  return (
    // The browser scrolls to what has the focus: here, or else to the first bad field.
    <div
      className={`notice ${changes ? 'waiting' : notice.tone}`}
      role="alert"
      tabIndex={-1}
      autoFocus={Object.keys(errors).length === 0}
    >
      <p>{notice.text}</p>
      {changes && (
        <>
          <ul>
            {Object.entries(changes).map(([key, { label, text }]) => (
              <li key={key} className="prose">
                <strong>{label}:</strong> {text || 'Empty'}
              </li>
            ))}
          </ul>
          <p>What you typed is kept. Check it before you go on.</p>
        </>
      )}
    </div>
  );
}

/** For when the form itself cannot be shown. A post that no page drew has only its fields' names. */
export function TypedText({ values }: { values: FormValues }): ReactElement | null {
  const labelOf = (name: string): string | undefined =>
    HIDDEN.key in values ? firstValue(values, HIDDEN.label + name) : name;
  const typed = Object.keys(values)
    .filter((name) => !/^_|Id$/.test(name))
    .map((name) => [labelOf(name), allValues(values, name).join('\n').trim()])
    .filter(([label, text]) => label && text);
  if (typed.length === 0) return null;
  return (
    <Section title="What you typed">
      <dl className="facts typed">
        {typed.map(([name, text]) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd className="prose">{text}</dd>
          </div>
        ))}
      </dl>
    </Section>
  );
}
