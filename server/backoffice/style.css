@import '@picocss/pico/css/pico.css';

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
  --pico-form-element-background-color: #fff;
  --pico-form-element-border-color: #8a7f90;
  --pico-form-element-spacing-vertical: 0.6rem;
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
.container.narrow {
  max-width: 30rem;
}
body > main {
  padding-block: 1.5rem 3rem;
}

body > .masthead {
  padding-block: 0;
  background: var(--accent);
  color: #fff;
}
.masthead .container,
.masthead nav,
.masthead form,
.heading,
.buttons,
.views,
.side {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 1rem;
}
.masthead .container,
.heading {
  justify-content: space-between;
}
.masthead nav,
.views {
  justify-content: flex-start;
}
.masthead a,
.views a {
  padding-block: 0.75rem;
  border-bottom: 3px solid transparent;
  color: inherit;
  text-decoration: none;
}
.masthead a[aria-current='page'],
.views a[aria-current='page'] {
  border-color: currentcolor;
  font-weight: 700;
}
.masthead a:focus-visible,
.masthead button:focus-visible {
  outline: 2px solid #fff;
}
.masthead form {
  font-size: 0.875rem;
}
.masthead button {
  padding-inline: 0;
  border: 0;
  background: none;
  font-size: inherit;
  text-decoration: underline;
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
.pager {
  margin-block: 0.75rem 1.25rem;
}
.button {
  padding: 0.65rem 1rem;
  border-radius: var(--pico-border-radius);
  background: var(--accent);
  color: #fff;
  text-decoration: none;
}
.button.outline,
button.ticked,
button.unticked {
  padding: 0.6rem 0.75rem;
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
  content: '' / '';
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
legend {
  font-weight: 600;
}
.checkbox {
  margin-bottom: 1.25rem;
}
.checkbox input {
  border-radius: 0.25rem;
}
.search {
  display: flex;
  align-items: flex-end;
  gap: 0.5rem;
}
.search .field {
  flex: 1;
}
.search button {
  margin-bottom: var(--pico-spacing);
}
.grid {
  row-gap: 0;
}

section {
  margin-bottom: 1.25rem;
  padding: 1.25rem;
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

.confirm {
  margin: 0;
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

.prose,
.message p {
  white-space: pre-wrap;
}
.message {
  max-width: 44rem;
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
  line-height: 1.8;
}
.message small {
  color: var(--pico-muted-color);
}
