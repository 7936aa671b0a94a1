import type { ReactElement } from 'react';

import { Checkbox, Hidden, Select } from '../../backoffice/fields';
import { Form, RedrawButton } from '../../backoffice/form';
import { Figures, Section, showCount, Tag } from '../../backoffice/parts';
import { sha256 } from '../../platform/secrets';
import { COLUMN_LABELS } from './columns';
import { describeChanges, type Plan, type Planned, summarise } from './plan';
import type { Choices, Reading } from './rows';
import { discreetly, type Table } from './table';

export const IMPORT = '/staff/import';
const ROWS_SHOWN = 25;
/** With those that staff should look at. */
const MOST_SHOWN = 300;

export interface Upload {
  table: Table;
  choices: Choices;
  reading: Reading;
  /** Left out while the reading has a question. */
  plan?: Plan;
}

/** What a preview promised. An import that would do anything else is sent back. */
export function digestOf({ choices }: Upload, plan: Plan): string {
  return sha256(JSON.stringify([choices, summarise(plan)]));
}

function ColumnChoices({ table, reading }: Upload): ReactElement {
  const options = { '': 'Do not import', ...COLUMN_LABELS };
  const exampleIn = (index: number): string =>
    discreetly(table.rows.find(({ cells }) => cells[index])?.cells[index] ?? '').slice(0, 40);
  return (
    <details className="more" open={reading.question?.about === 'columns'}>
      <summary>
        Columns <small>see or change what each is taken for</small>
      </summary>
      <div className="columns">
        {table.headings.map((heading, index) => (
          <Select
            key={index}
            name="column"
            index={index}
            label={heading}
            options={options}
            hint={exampleIn(index) ? `Such as ${exampleIn(index)}` : 'Empty'}
          />
        ))}
      </div>
    </details>
  );
}

function Counts({ plan }: { plan: Plan }): ReactElement {
  const counts = {
    'To add': plan.added.length,
    'To update': plan.updated.length,
    Unchanged: plan.unchanged,
    Refused: plan.refused.length,
  };
  return <Figures figures={counts} />;
}

function FirstRows(props: {
  title: string;
  count: number;
  children: ReactElement[];
}): ReactElement | null {
  if (props.count === 0) return null;
  return (
    <Section title={props.title}>
      <ul className="rows">{props.children}</ul>
      {props.count > props.children.length && (
        <p className="quiet">{`And ${showCount(props.count - props.children.length)} more.`}</p>
      )}
    </Section>
  );
}

function PlannedRows({ title, planned }: { title: string; planned: Planned[] }): ReactElement {
  return (
    <FirstRows title={title} count={planned.length}>
      {planned
        .slice(0, MOST_SHOWN)
        .filter(({ doubt }, index) => doubt ?? index < ROWS_SHOWN)
        .map((each) => (
          <li key={each.row.number}>
            <div>
              <strong>{`Row ${each.row.number}: ${(each.before ?? each.row.fields).fullName}`}</strong>
              <small>{describeChanges(each).join(' · ')}</small>
            </div>
            {each.doubt && <Tag tone="waiting">{each.doubt}</Tag>}
          </li>
        ))}
    </FirstRows>
  );
}

export function Preview({ upload }: { upload: Upload }): ReactElement {
  const { reading, choices, plan } = upload;
  const toSave = plan ? plan.added.length + plan.updated.length : 0;
  const refused = plan?.refused ?? [];
  const otherButtons = (
    <>
      {toSave > 0 && (
        <RedrawButton action={IMPORT} name="preview" anchor="top">
          Preview again
        </RedrawButton>
      )}
      {refused.length > 0 && (
        <button className="outline" formAction={`${IMPORT}/refused.csv`} formNoValidate>
          Download the refused rows
        </button>
      )}
    </>
  );
  return (
    <>
      <section>
        <Form
          action={IMPORT}
          button={
            toSave > 0
              ? `Import ${showCount(toSave)} ${toSave === 1 ? 'person' : 'people'}`
              : 'Preview again'
          }
          otherButtons={otherButtons}
        >
          <Hidden name="_draft" />
          {plan && toSave > 0 ? (
            <input type="hidden" name="_previewed" value={digestOf(upload, plan)} />
          ) : (
            <input type="hidden" name="preview" value="on" />
          )}
          {plan && <Counts plan={plan} />}
          {reading.question ? (
            <p className="notice waiting">{reading.question.text} Choose below.</p>
          ) : (
            <ul className="notes">
              {[...reading.notes, ...(plan?.notes ?? [])].map((note) => (
                <li key={note}>{note}</li>
              ))}
            </ul>
          )}
          {(reading.question?.about === 'dates' || choices.order) && (
            <Select
              name="dates"
              label="How does this file write dates?"
              options={{
                '': 'Choose',
                'day-first': 'Day first: 03/04 is 3 April',
                'month-first': 'Month first: 03/04 is 4 March',
              }}
            />
          )}
          <ColumnChoices {...upload} />
          {toSave > 0 && refused.length > 0 && (
            <Checkbox name="leaveOut" label="Leave the refused rows out, and import the rest" />
          )}
        </Form>
      </section>
      <FirstRows title="Refused" count={refused.length}>
        {refused.slice(0, ROWS_SHOWN).map(({ number, fields, reasons }) => (
          <li key={number}>
            <div>
              <strong>{`Row ${number}${fields.fullName ? `: ${discreetly(fields.fullName)}` : ''}`}</strong>
              <small>{reasons.join(' ')}</small>
            </div>
          </li>
        ))}
      </FirstRows>
      <PlannedRows title="To update" planned={plan?.updated ?? []} />
      <PlannedRows title="To add" planned={plan?.added ?? []} />
    </>
  );
}
