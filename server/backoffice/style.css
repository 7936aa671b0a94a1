@import '@picocss/pico/css/pico.css';
@import './old-browsers.css';
@import './frame.css';
@import './cases.css';
@import './door.css';
@import './figures.css';
@import './help.css';
@import './posts.css';
@import './settings.css';
@import './slips.css';
@import './print.css';

:root[data-theme='light'] {
  --accent: #5b2a6b;
  --line: #e4dbd5;
  --pico-font-size: 100%;
  --pico-border-radius: 0.5rem;
  --pico-background-color: #faf6f1;
  --pico-color: #27202a;
  --pico-muted-color: #62586a;
  --pico-primary: var(--accent);
  --pico-primary-background: var(--accent);
  --pico-primary-border: var(--accent);
  --pico-primary-underline: #5b2a6b66;
  --pico-primary-hover: #421d4f;
  --pico-primary-hover-background: #421d4f;
  --pico-primary-hover-border: #421d4f;
  --pico-primary-focus: #5b2a6b99;
  --pico-secondary-background: var(--pico-muted-color);
  --pico-secondary-border: var(--pico-muted-color);
  --pico-form-element-background-color: #fff;
  --pico-form-element-border-color: #8a7f90;
  --pico-form-element-spacing-vertical: 0.6rem;
  --pico-progress-color: var(--accent);
  --pico-progress-background-color: #e9e3e6;
  --pico-del-color: #a3201a;
}

body {
  overflow-wrap: anywhere;
}
h1 {
  --pico-font-size: 1.75rem;
  margin-bottom: 0.25rem;
}
h2 {
  --pico-font-size: 1.2rem;
  margin-bottom: 0.75rem;
}
.container {
  max-width: 60rem;
  padding-inline: 1rem;
}
.container.broad {
  max-width: 76rem;
}
.container.narrow {
  max-width: 30rem;
}
body > main {
  padding-block: 1.5rem 3rem;
}

.heading,
.actions,
.buttons,
.views,
.side {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 1rem;
}

.heading {
  justify-content: space-between;
}

.views {
  justify-content: flex-start;
  border-bottom: 1px solid var(--line);
}

.views a {
  margin-bottom: -1px;
  padding-block: 0.75rem;
  border-bottom: 3px solid transparent;
  color: inherit;
  text-decoration: none;
  white-space: nowrap;
}

.views a[aria-current='page'] {
  border-color: currentcolor;
  color: var(--accent);
  font-weight: 700;
}

.tabs {
  column-gap: clamp(0.5rem, 3vw, 1.5rem);
  font-size: clamp(0.875rem, 4vw, 1rem);
}

.panel {
  scroll-margin-top: 100vh;
}

.back {
  display: inline-block;
  margin-top: -0.75rem;
  padding-block: 0.6rem;
  text-decoration: none;
}

.logo {
  display: block;
  height: 4rem;
  margin-bottom: 1rem;
}

.actions {
  gap: 0.5rem;
}

.actions > details.confirm > summary:not([role]) {
  padding: 0.6rem 0.75rem;
  border: 1px solid;
  border-radius: var(--pico-border-radius);
  background: #fff;
  line-height: 1.5;
}

.actions > details > summary::after {
  display: none;
}

.actions:has(details[open]),
.actions > details[open] {
  flex-basis: 100%;
}

.actions > details[open] {
  order: 1;
}

.actions > details[open] > form {
  padding: 1.25rem;
  border: 1px solid var(--pico-del-color);
  border-radius: 0.75rem;
  background: #fff;
}

.actions > details.outline[open] > form {
  border-color: var(--accent);
}

.actions > form button {
  padding: 0.6rem;
  background: #fff;
}

.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 1rem;
}

.summary > img,
.photo > img {
  border-radius: var(--pico-border-radius);
}

.summary > .facts {
  display: flex;
  flex: 1 1 14rem;
  flex-wrap: wrap;
  column-gap: clamp(1.5rem, 3vw, 2.5rem);
}

.photo > img {
  margin-bottom: 0.5rem;
}

.fullness {
  display: inline-block;
  min-width: 7rem;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}

.fullness > progress {
  display: block;
  height: 0.375rem;
  margin: 0.15rem 0 0;
}

.days {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(12rem, 100%), 1fr));
}

.days label,
.radio {
  display: flex;
  align-items: center;
  margin: 0;
  padding-block: 0.6rem;
}

.days label > input,
.radio > input {
  flex: none;
  margin-top: 0;
}

.days input {
  border-radius: 0.25rem;
}

fieldset > small {
  color: var(--pico-muted-color);
}

details.more {
  border-top: 1px solid var(--line);
  border-bottom: 1px solid var(--line);
}

details.more > summary:not([role]) {
  margin: 0;
  padding-block: 1rem;
  color: inherit;
  font-weight: 600;
}

details.more > summary > small {
  color: var(--pico-muted-color);
  font-weight: 400;
}

form .quiet {
  margin-bottom: 1rem;
}

[lang='my'] {
  line-height: 1.8;
}

.steps li {
  margin-bottom: 0.75rem;
}

.heading {
  gap: 0.75rem 1rem;
  margin-bottom: 1.25rem;
}
.heading p,
.quiet {
  margin: 0;
  color: var(--pico-muted-color);
}
form + .quiet {
  margin-block: 1.5rem;
}
.views {
  margin-bottom: 1rem;
}
.buttons {
  gap: 0.75rem 1rem;
  margin: 0;
}
label.radio + .buttons {
  margin-top: 0.75rem;
}
.pager {
  margin-block: 0.75rem 1.25rem;
}
.button:not([hidden]) {
  display: inline-block;
}
.button {
  margin: 0;
  padding: 0.65rem 1rem;
  border-radius: var(--pico-border-radius);
  background: var(--accent);
  color: #fff;
  text-decoration: none;
}
.button.outline,
button.ticked,
button.unticked {
  padding: 0.6rem;
  border: 1px solid var(--accent);
  background: #fff;
  color: var(--accent);
}

button.ticked {
  border-color: #1c5b2e;
  background: #e1f1e4;
  color: #1c5b2e;
}

button.ticked::before,
button.unticked::before {
  content: '';
  display: inline-block;
  width: 1.1em;
  height: 1.1em;
  margin-right: 0.4em;
  border: 2px solid;
  border-radius: 0.25rem;
  vertical-align: -0.2em;
}

button.ticked::before {
  background: var(--pico-icon-checkbox) center / 0.75em no-repeat #1c5b2e;
}

.rows > li[id] {
  scroll-margin-top: 35vh;
}

form + .rows {
  margin-top: 1rem;
  border-top: 1px solid var(--line);
}

button.danger {
  border-color: var(--pico-del-color);
  background: var(--pico-del-color);
}
.field > label,
fieldset > legend {
  font-weight: 600;
}
.checkbox {
  display: flex;
  align-items: center;
  margin-bottom: 1.25rem;
}
.checkbox input {
  flex: none;
  margin-top: 0;
  border-radius: 0.25rem;
}
.filter {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 0 0.5rem;
}
.filter .field {
  flex: 1 1 8.5rem;
}
.filter button {
  margin-top: 1.875rem;
  margin-bottom: var(--pico-spacing);
}
.grid {
  row-gap: 0;
}

section {
  margin-bottom: 1.25rem;
  padding: clamp(0.75rem, 3.5vw, 1.25rem);
  border: 1px solid var(--line);
  border-radius: 0.75rem;
  background: #fff;
}
section > :last-child {
  margin-bottom: 0;
}
section > form + form {
  margin-top: 1.25rem;
  padding-top: 1.25rem;
  border-top: 1px solid var(--line);
}

.rows {
  margin: 0;
  padding: 0;
}
.rows > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.25rem 1rem;
  margin: 0;
  padding-block: 0.75rem;
  list-style: none;
}
.rows > li + li {
  border-top: 1px solid var(--line);
}
.rows > li > :first-child {
  flex: 1 1 16rem;
}

.rows > li > .side:has(.fullness) {
  flex: 1 1 auto;
}

.side > .fullness {
  margin-left: auto;
}

@media (width >= 40rem) {
  .rows > li > .side:has(.fullness) {
    flex-grow: 0;
  }
}
.rows > li > :first-child > a {
  font-weight: 600;
}
.rows > li > :first-child > a,
.rows small a {
  display: inline-block;
  min-height: 1.5rem;
}
.rows small {
  display: block;
  color: var(--pico-muted-color);
}
.side {
  gap: 0.25rem 0.5rem;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(15rem, 100%), 1fr));
  gap: 0.75rem 1.5rem;
}
.facts dt {
  color: var(--pico-muted-color);
  font-size: 0.875rem;
}
.facts.typed {
  grid-template-columns: 1fr;
}
/* The second click of a double click must not land on the page that the first one led to. */
main[data-settling] {
  /* Important, or a browser that is asked for less motion would cut it short. */
  animation: settling 0.5s !important;
}
@keyframes settling {
  from,
  to {
    pointer-events: none;
  }
}

.news {
  display: block;
  margin-top: 0.25rem;
  color: var(--pico-color);
}

.was {
  display: block;
  color: var(--pico-muted-color);
  font-size: 0.875rem;
}
.facts dd {
  margin: 0;
}

.tag,
.notice {
  background: #eee9ee;
  color: #463d4c;
}
.tag {
  display: inline-block;
  padding: 0.1rem 0.6rem;
  border-radius: 1rem;
  font-size: 0.875rem;
  font-weight: 600;
}
.notice {
  margin-bottom: 1rem;
  padding: 0.75rem 1rem;
  border-radius: var(--pico-border-radius);
}
.notice > * {
  margin-bottom: 0.5rem;
  color: inherit;
}
.notice > :last-child {
  margin-bottom: 0;
}
.notice[tabindex] {
  outline: 0;
  scroll-margin-top: 8rem;
}
.tag.new {
  background: var(--accent);
  color: #fff;
}
.notice.new {
  background: #f1e7f4;
  color: var(--accent);
  font-weight: 600;
}
.tag.good,
.notice.good {
  background: #e1f1e4;
  color: #1c5b2e;
}
.tag.waiting,
.notice.waiting {
  background: #fdf0d3;
  color: #6b4400;
}
.tag.danger,
.notice.danger {
  background: #fce7e4;
  color: #a3201a;
}

.matches {
  margin-bottom: 1.25rem;
  padding: clamp(0.75rem, 3.5vw, 1.25rem);
  border: 2px solid #f2b84b;
  border-radius: 0.75rem;
  background: #fffaf0;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(13rem, 100%), 1fr));
  align-items: end;
  column-gap: 1rem;
}

.notes {
  padding-left: 1.1rem;
}

.code {
  font-size: clamp(1.5rem, 9vw, 2.5rem);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  text-align: center;
}

.confirm {
  margin: 0;
}

details.confirm[open] > form > p {
  margin-bottom: 1rem;
  color: inherit;
}
details.confirm > summary:not([role]) {
  width: fit-content;
  padding-block: 0.6rem;
  color: var(--pico-del-color);
}
details.confirm.outline > summary:not([role]) {
  color: var(--accent);
}
details.confirm[open] > form {
  margin-bottom: 0.75rem;
}
details.confirm > summary:focus-visible {
  outline: 2px solid currentcolor;
}

.prose {
  white-space: pre-wrap;
}

.rows > li.danger {
  margin-inline: -0.75rem;
  padding-inline: 0.75rem;
  background: #fef3f1;
  box-shadow: inset 3px 0 var(--pico-del-color);
}

label.radio.checkbox {
  margin: 0;
}

.rows > li.compact {
  padding-block: 0.25rem;
}

.rows > li.compact > :first-child {
  flex-basis: 8rem;
}

.sentence {
  display: block;
}
.sentence::first-letter {
  text-transform: uppercase;
}

.details-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(18rem, 100%), 1fr));
  column-gap: var(--pico-grid-column-gap);
}

.import-rows {
  margin-top: 1.5rem;
  padding-top: 1.25rem;
  border-top: 1px solid var(--line);
}
.import-rows .checkbox {
  margin: 0;
}

.rows > li > details.confirm[open],
.side > details.confirm[open] {
  flex-basis: 100%;
}
.rows > li > .side:has(details[open]) {
  flex-basis: 100%;
}
.details-grid > :has([name='emergencyName']) {
  grid-column-start: 1;
}

.views .total {
  color: var(--pico-muted-color);
  font-variant-numeric: tabular-nums;
  font-weight: 400;
}

.choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(13rem, 100%), 1fr));
  column-gap: 1rem;
}
.choices > small {
  grid-column: 1 / -1;
}
.choices.in-row {
  grid-template-columns: repeat(auto-fill, minmax(min(5.25rem, 100%), 1fr));
}
.choices.in-list {
  grid-template-columns: 1fr;
}

/* Unseen, but not hidden, or Safari would pass over it. */
button.for-enter {
  position: absolute;
  width: 0;
  height: 0;
  padding: 0;
  border: 0;
}
