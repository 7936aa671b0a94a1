.qr {
  display: block;
  width: min(16rem, 100%);
  margin-inline: auto;
}

.slip-choices fieldset {
  margin-top: 1rem;
}

.slip-choices .choices {
  grid-template-columns: repeat(auto-fill, minmax(min(18rem, 100%), 1fr));
}

.slip-choices label small {
  display: block;
  color: var(--pico-muted-color);
}

.slips {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(90mm, 100%), 1fr));
}

.slip {
  display: grid;
  grid-template-columns: 38mm minmax(0, 1fr);
  align-content: center;
  gap: 0 2mm;
  padding: 3mm;
  border: 1px dashed #777;
  background: #fff;
  font-size: 9pt;
  line-height: 1.4;
  break-inside: avoid;
}

.slip:lang(my) {
  line-height: 1.7;
}

.slip :is(h2, p) {
  margin: 0 0 1mm;
}

.slip h2 {
  font-size: 12pt;
  line-height: inherit;
}

.slip > :is(p, small) {
  grid-column: 1 / -1;
  font-size: inherit;
  text-align: center;
}

.slip .digits {
  font-size: 14pt;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

@media print {
  main:has(.slips) > .heading {
    display: none;
  }

  .slips {
    grid-template-columns: 1fr 1fr;
  }

  .slip {
    min-height: 67mm;
  }
}
