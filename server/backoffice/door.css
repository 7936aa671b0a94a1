/* The door list, for one hand: what is tapped most is at the right edge. */

.door-bar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.4rem 0.5rem;
  padding-block: 0.5rem;
  border-bottom: 1px solid var(--line);
  background: var(--pico-background-color);
}

.door-bar input[type='search'] {
  flex: 1 1 8rem;
  min-width: 0;
  margin: 0;
}

.door-bar > p {
  flex-basis: 100%;
  margin: 0;
}

.door-bar > .tally {
  flex: 1 1 auto;
  font-weight: 700;
}

.door-bar > .seats {
  flex: 0 1 auto;
}

.door-bar > .note {
  flex-basis: 100%;
}

.door #waiting {
  scroll-margin-top: 8rem;
}

.door > .buttons,
.door .waiting-list {
  margin-block: 0.75rem;
}

.waiting-list small {
  display: block;
}

/* At the foot, so that its coming and going moves no line. */
.door-bar > .trouble {
  position: fixed;
  inset: auto 0 0;
  border-radius: 0;
}

.trouble button {
  margin: 0 0 0 0.25rem;
  padding: 0.5rem 0.75rem;
  border-color: var(--accent);
  background: var(--accent);
  color: #fff;
}

.lines {
  margin: 0 0 1rem;
  padding: 0;
}

.lines > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.5rem;
  margin: 0;
  padding-block: 0.4rem;
  border-bottom: 1px solid var(--line);
  scroll-margin-top: 35vh;
}

.lines > li[hidden] {
  display: none;
}

.lines > li:target {
  background: #fdf0d3;
}

.lines .who {
  flex: 1 1 6rem;
  line-height: 1.4;
}

.lines strong {
  display: block;
}

.lines small {
  margin-right: 0.4rem;
  color: var(--pico-muted-color);
}

.lines form {
  display: flex;
  gap: 0.3rem;
  margin: 0 0 0 auto;
}

.lines button {
  min-width: 3rem;
  height: 3rem;
  margin: 0;
  padding: 0 0.3rem;
  border: 2px solid var(--accent);
  background: #fff;
  color: var(--accent);
  font-size: 0.9375rem;
  font-weight: 700;
  white-space: nowrap;
  touch-action: manipulation;
}

.lines button[data-mark='Attended'] {
  width: 4.25rem;
}

.lines button.minor {
  border: 1px dashed;
  background: none;
  color: var(--pico-muted-color);
  font-size: 0.8125rem;
  font-weight: 400;
}

.lines button[aria-pressed='true'] {
  border-color: #1c5b2e;
  background: #1c5b2e;
  color: #fff;
}

.lines button[data-mark='Attended'][aria-pressed='true']::before {
  content: '✓ ';
}

.lines button.minor[aria-pressed='true'] {
  border-color: #62586a;
  background: #62586a;
}

/* Filled only once the server has it. */
.lines .unsent button[aria-pressed='true'] {
  border-style: dashed;
  background: #fff;
  color: #1c5b2e;
}

/* Absent and Waived take turns in one place, so that a line stays short and Here never moves. */
.lines form:has([data-mark='Attended'][aria-pressed='true']) .minor:not(.waive),
.lines
  form:has([data-mark='Attended'][aria-pressed='false'])
  [data-mark]
  ~ .waive[aria-pressed='false'] {
  display: none;
}

.lines .minor {
  min-width: 3.5rem;
  padding: 0 0.15rem;
}

.lines small:has(~ .note) {
  display: none;
}

.door .note {
  color: #a3201a;
  font-size: 0.875rem;
  font-weight: 600;
}

.door .note:not([role='alert']) {
  color: var(--pico-muted-color);
  font-weight: 400;
}

.door .nobody {
  margin-bottom: 1rem;
}

.doors .rows > li {
  position: relative;
}

.doors .rows a::after {
  content: '';
  position: absolute;
  inset: 0;
}

a.aside {
  display: inline-block;
  padding-block: 0.6rem;
  font-size: 0.875rem;
}
