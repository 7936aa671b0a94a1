/* The list of cases, a case’s page, and her own page. */

.message {
  max-width: min(44rem, 92%);
  margin-bottom: 0.75rem;
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  background: #f5f0ea;
}
.message.Staff {
  margin-left: auto;
  background: #f1e7f4;
}
.message:has(.tag.new) {
  box-shadow: inset 0 0 0 2px var(--accent);
}
.message p {
  margin: 0;
  white-space: pre-wrap;
  line-height: 1.8;
}
.message small {
  color: var(--pico-muted-color);
}

.message img {
  display: block;
  max-height: 20rem;
  margin-top: 0.25rem;
  border-radius: var(--pico-border-radius);
}

.message.note {
  max-width: none;
  border: 2px dashed #6b4400;
  background: #fdf0d3;
}

.message.note small {
  color: #6b4400;
}

.saved-replies button {
  display: block;
  width: 100%;
  margin-bottom: 0.5rem;
  text-align: left;
}

@media (width >= 72rem) {
  .beside {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 20rem;
    align-items: start;
    column-gap: 1.25rem;
  }
}

.message .tapped {
  font-weight: 600;
}
.message audio,
.recorder audio:not([hidden]) {
  display: block;
  width: min(100%, 20rem);
}
.as-shown {
  margin: 0;
}
details.as-shown > summary:not([role]) {
  width: fit-content;
  margin: 0;
  padding-block: 0.35rem;
  color: var(--pico-muted-color);
  font-size: 0.875rem;
}
.facts .notice {
  margin: 0.25rem 0 0;
}

.message:last-of-type {
  margin-bottom: 1.25rem;
}
.quiet.subject {
  margin-bottom: 0.75rem;
}
details.more.earlier {
  margin-block: -0.75rem 0.75rem;
  border-top: 0;
}

section.reaching {
  margin-bottom: 0.75rem;
  padding-block: 0.75rem;
}
section.reaching > .facts {
  grid-template-columns: repeat(auto-fill, minmax(min(7.25rem, 45%), 1fr));
  gap: 0.35rem 0.75rem;
}
.reaching dd > small {
  white-space: nowrap;
}
.reaching .facts > :has(.notice) {
  grid-column: 1 / -1;
}

@media (width >= 44rem) {
  section.reaching > .facts {
    display: flex;
    flex-wrap: wrap;
    column-gap: 1.5rem;
  }
  .reaching .facts > :has(.notice) {
    flex-basis: 100%;
  }
}

/* So that a small phone has her words in its first screen. */
@media (width < 44rem) {
  main:has(.case) h1 {
    font-size: 1.25rem;
  }
  main:has(.case) > .notice {
    margin-bottom: 0.75rem;
    padding-block: 0.5rem;
  }
  section.reaching dd {
    font-size: 0.9375rem;
  }
}

.alert form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
}
.alert form p {
  margin: 0;
  color: inherit;
}
.alert .buttons {
  flex: none;
}

.case details.more + details.more {
  margin-top: calc(-1px - var(--pico-spacing));
}
.case .buttons + details.more {
  margin-block: 1.25rem 0;
  border-bottom: 0;
}
.note-field textarea {
  border: 2px dashed #6b4400;
  background: #fdf0d3;
}
.recorder {
  margin-bottom: 1rem;
}
.recorder > small {
  display: block;
}
.turn-on {
  margin-block: 1rem;
}

table.cases {
  margin: 0;
  font-size: 0.875rem;
}
.cases th,
.cases td {
  padding: 0.6rem 0.5rem;
  background: none;
  overflow-wrap: normal;
  vertical-align: top;
}
.cases thead th {
  color: var(--pico-muted-color);
  white-space: nowrap;
}
.cases td:last-child {
  white-space: nowrap;
}
.cases tbody th {
  width: 36%;
  overflow-wrap: anywhere;
}
.cases th > a {
  font-size: 1rem;
  font-weight: 600;
}
.cases th > small {
  display: block;
  color: var(--pico-muted-color);
  font-size: inherit;
}
.cases .tag {
  font-size: 0.75rem;
}
.cases tr.danger {
  background: #fef3f1;
  box-shadow: inset 3px 0 var(--pico-del-color);
}
.cases tr:last-child > td,
.cases tbody tr:last-child > th {
  border-bottom: 0;
}

/* On a phone each row is a short paragraph, in which a cell that needs its name has it. */
@media (width < 44rem) {
  .cases thead {
    display: none;
  }
  .cases tr,
  .cases tbody {
    display: block;
  }
  .cases tr {
    position: relative;
    padding: 0.6rem 0.5rem;
    border-bottom: 1px solid var(--line);
  }
  .cases tr:last-child {
    border-bottom: 0;
  }
  table.cases tbody th,
  table.cases td {
    display: inline-block;
    padding: 0 0.75rem 0 0;
    border: 0;
  }
  table.cases td:empty {
    display: none;
  }
  table.cases tbody th {
    display: block;
    width: auto;
    padding: 0 2.5rem 0.25rem 0;
  }
  table.cases td.number {
    position: absolute;
    right: 0;
    color: var(--pico-muted-color);
  }
  .cases td:is([data-name='Last reply'], [data-name='Next day'])::before {
    content: attr(data-name) ': ';
    color: var(--pico-muted-color);
  }
}

.problems fieldset {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(8rem, 24%), 1fr));
}

.her-facts > .facts {
  display: flex;
  flex-wrap: wrap;
  column-gap: 2rem;
}

/* A question about someone who was found goes under her tags, and not beside them. */
.rows .side > details.confirm[open] {
  flex-basis: 100%;
}
