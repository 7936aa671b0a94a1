import { type ReactElement, type ReactNode, use } from 'react';

import { Checkbox, Hidden, Input, Select } from '../../backoffice/fields';
import { Form, RedrawButton } from '../../backoffice/form';
import { allValues, CurrentForm } from '../../backoffice/form-state';
import { Figures, showCount, Tag } from '../../backoffice/parts';
import { sha256 } from '../../platform/secrets';
import { COLUMNS } from './columns';
import { isEmpty, type Plan, type Planned } from './plan';
import type { Choices, Reading } from './rows';
import { countPlanned } from './saving';
import { discreetly, type Table } from './table';
import { countDifferences, describeDifferences, describeFilling, nameIn, notesOn } from './wording';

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
  return sha256(JSON.stringify([choices, plan.digest]));
}

function ColumnChoices({ table, reading }: Upload): ReactElement {
  const labels = Object.entries(COLUMNS).map(([column, { label }]) => [column, label]);
  const options = { '': 'Do not import', ...Object.fromEntries(labels) };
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

function FirstRows(props: {
  title: string;
  count: number;
  intro?: ReactNode;
  children: ReactElement[];
}): ReactElement | null {
  if (props.count === 0) return null;
  return (
    <div className="import-rows">
      <h2>{props.title}</h2>
      {props.intro}
      <ul className="rows">{props.children}</ul>
      {props.count > props.children.length && (
        <p className="quiet">{`And ${showCount(props.count - props.children.length)} more.`}</p>
      )}
    </div>
  );
}

function PlannedRow({ planned }: { planned: Planned }): ReactElement {
  const { row, doubt, replacing } = planned;
  const isSkipped = allValues(use(CurrentForm).values, 'skipRow').includes(String(row.number));
  return (
    <li>
      <div>
        <strong>{`Row ${row.number}: ${nameIn(planned)}`}</strong>
        <small>{describeFilling(planned).join(' · ')}</small>
        {replacing && <small>{`Differs: ${describeDifferences(planned).join(' · ')}`}</small>}
        {doubt && <Tag tone="waiting">{doubt}</Tag>}
      </div>
      <label className="checkbox">
        <input
          type="checkbox"
          name="skipRow"
          value={row.number}
          defaultChecked={isSkipped}
          aria-label={`Leave out row ${row.number}`}
        />
        Leave out
      </label>
    </li>
  );
}

/** Those that staff should look at come first. */
function PlannedRows(props: {
  title: string;
  rows: Planned[];
  intro?: ReactNode;
  most?: number;
}): ReactElement {
  const { title, rows, intro, most = ROWS_SHOWN } = props;
  const doubtful = rows.filter(({ doubt }) => doubt).slice(0, MOST_SHOWN);
  const others = rows.filter(({ doubt }) => !doubt).slice(0, Math.max(most - doubtful.length, 0));
  return (
    <FirstRows title={title} count={rows.length} intro={intro}>
      {[...doubtful, ...others].map((planned) => (
        <PlannedRow key={planned.row.number} planned={planned} />
      ))}
    </FirstRows>
  );
}

function Rows({ plan: { refused, rows } }: { plan: Plan }): ReactElement {
  return (
    <>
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
      <PlannedRows
        title="Different from what is here"
        rows={rows.filter(({ replacing }) => replacing)}
        intro={<p className="quiet">What differs stays as it is here, unless you tick Replace.</p>}
        most={MOST_SHOWN}
      />
      <PlannedRows
        title="To update"
        rows={rows.filter(
          ({ before, filling, replacing }) => before && !replacing && !isEmpty(filling),
        )}
      />
      <PlannedRows title="To add" rows={rows.filter(({ before }) => !before)} />
    </>
  );
}

export function Preview({ upload }: { upload: Upload }): ReactElement {
  const { reading, choices, plan } = upload;
  const counts = plan && countPlanned(plan, { isReplacing: false, skipped: new Set() });
  const differing = plan?.rows.filter(({ replacing }) => replacing) ?? [];
  const canImport = counts && counts.added + counts.updated + differing.length > 0;
  const otherButtons = (
    <>
      {canImport && (
        <RedrawButton action={IMPORT} name="preview" anchor="top">
          Preview again
        </RedrawButton>
      )}
      {Boolean(counts?.refused) && (
        <button className="outline" formAction={`${IMPORT}/refused.csv`} formNoValidate>
          Download the refused rows
        </button>
      )}
    </>
  );
  return (
    <section>
      <Form
        action={IMPORT}
        button={canImport ? 'Import' : 'Preview again'}
        otherButtons={otherButtons}
        below={plan && <Rows plan={plan} />}
      >
        <Hidden name="_draft" />
        {plan && canImport ? (
          <input type="hidden" name="_previewed" value={digestOf(upload, plan)} />
        ) : (
          <input type="hidden" name="preview" value="on" />
        )}
        {counts && (
          <Figures
            figures={{
              'To add': counts.added,
              'To update': counts.updated,
              Unchanged: counts.unchanged,
              Refused: counts.refused,
            }}
          />
        )}
        {reading.question ? (
          <p className="notice waiting">{reading.question.text} Choose below.</p>
        ) : (
          <ul className="notes">
            {[...reading.notes, ...(plan ? notesOn(plan) : [])].map((note) => (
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
        {canImport && plan.rows.length > ROWS_SHOWN && (
          <Input
            name="skipRows"
            label="Other rows to leave out"
            hint="For any that are not listed below. Give their numbers, such as 120, 245."
            autoComplete="off"
          />
        )}
        {differing.length > 0 && (
          <Checkbox
            name="replace"
            label={`Replace details that differ with the file’s (${countDifferences(differing)})`}
          />
        )}
        {canImport && counts.refused > 0 && (
          <Checkbox name="leaveOut" label="Leave the refused rows out, and import the rest" />
        )}
      </Form>
    </section>
  );
}
