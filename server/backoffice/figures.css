.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(7rem, 45%), 1fr));
  gap: 0.75rem;
}

.figures > div {
  padding: 0.6rem 0.75rem;
  border-radius: var(--pico-border-radius);
  background: #f5f0ea;
}

.figures dt {
  color: var(--pico-muted-color);
  font-size: 0.875rem;
}

.figures dd {
  margin: 0;
  font-size: 1.5rem;
  font-weight: 700;
}

.figures.defined {
  grid-template-columns: repeat(auto-fit, minmax(min(12rem, 100%), 1fr));
}

.figures small {
  display: block;
  color: var(--pico-muted-color);
  font-size: 0.8125rem;
  font-weight: 400;
}

.wide {
  margin-bottom: 1rem;
  overflow: auto hidden;
}

.wide table {
  margin: 0;
  font-size: 0.9375rem;
}

.wide :is(th, td) {
  padding: 0.4rem 0.5rem;
  background: #fff;
  overflow-wrap: normal;
  white-space: nowrap;
}

.wide tr > :first-child {
  position: sticky;
  left: 0;
  min-width: 7rem;
  padding-left: 0;
  white-space: normal;
}

.wide thead a {
  display: inline-block;
  padding-block: 0.25rem;
}

.wide .number {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.wide .charted {
  width: 60%;
}

.wide .sign {
  text-align: center;
}

.wide .sign.Here {
  background: #e1f1e4;
  color: #1c5b2e;
}

.wide .sign.Absent {
  color: #a3201a;
}

.bar {
  display: block;
  width: 100%;
  height: 0.6rem;
}

.part0,
.key0 {
  --colour: #d9c9df;
}

.part1,
.key1 {
  --colour: var(--accent);
}

.part2,
.key2 {
  --colour: #e09a12;
}

.bar rect {
  fill: var(--colour);
}

.wide thead :is(.key0, .key1, .key2) {
  border-bottom: 4px solid var(--colour);
}

@media (width < 30rem) {
  .wide table {
    font-size: 0.8125rem;
  }

  .wide :is(th, td) {
    padding-inline: 0.2rem;
  }

  .wide thead .number {
    font-size: 0.6875rem;
  }

  .wide tr > .charted,
  .wide thead tr > :first-child {
    min-width: 4.5rem;
  }
}

.cash :is(th, td) + :is(th, td) {
  padding-left: 0.6rem;
}
