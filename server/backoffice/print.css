@page {
  margin: 12mm;
}

@page certificate {
  size: A4 landscape;
}

.certificate {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  margin-bottom: 1.5rem;
  padding: 2rem 1rem;
  border: 0.5rem double var(--accent);
  background: #fff;
  text-align: center;
}

.certificate img {
  height: 5em;
}

.certificate p {
  margin: 0.2em 0;
}

.certificate h2 {
  margin: 0.6em 0 0.2em;
  color: var(--accent);
  font:
    1.75em Georgia,
    serif;
}

.certificate :is(.issuer, .course) {
  font-size: 1.25em;
  font-weight: 700;
}

/* Tall enough for Burmese. */
.certificate .name {
  font-size: 2.25em;
  font-weight: 700;
  line-height: 1.8;
}

.certificate .name.long {
  font-size: 1.4em;
}

.certificate .signature {
  width: min(16em, 80%);
  margin-top: 3.5em;
  border-top: 1px solid;
  font-size: 0.8em;
}

@media print {
  :root[data-theme='light'] {
    --pico-background-color: #fff;
  }

  body.framed {
    display: block;
    min-height: 0;
    padding: 0;
  }

  body.framed > main.container {
    max-width: none;
    padding: 0;
  }

  body.framed
    :is(.sidebar, .account, .back, .actions, .views, .filter, .buttons, .confirm, .notice),
  main:has(.certificate) > .heading,
  .door .door-bar :is(input, a, a.button),
  .lines .minor:not([aria-pressed='true']) {
    display: none;
  }

  section {
    break-inside: avoid;
  }

  .certificate {
    height: 184mm;
    margin: 0;
    font-size: 14pt;
    break-inside: avoid;
    page: certificate;
  }

  .door-bar {
    position: static;
  }

  .lines {
    columns: 2;
    column-gap: 8mm;
    font-size: 10pt;
  }

  /* A search does not shorten what is printed. */
  .door .lines > li {
    display: flex !important;
    flex-wrap: nowrap;
    padding-block: 1mm;
    background: none;
    break-inside: avoid;
  }

  .lines .who {
    line-height: 1.25;
  }

  .lines .tag {
    padding-block: 0;
    font-size: 8pt;
  }

  .door .lines form button {
    width: 13mm;
    min-width: 0;
    height: 7mm;
    border: 1px solid #777;
    background: none;
    color: #777;
    font-size: 7pt;
    font-weight: 400;
    opacity: 1;
  }

  .door .lines form button[aria-pressed='true'] {
    border: 2px solid #777;
    background: none;
    color: #000;
    font-weight: 700;
  }
}
