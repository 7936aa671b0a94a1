/* The manual. Its list of pages follows the text on a phone, and stands beside it on a desk. */

.help > article {
  margin: 0;
  padding: 0;
  background: none;
  box-shadow: none;
}

.help h2 {
  margin-top: 2rem;
  padding-top: 1.25rem;
  border-top: 1px solid var(--line);
}

.help li {
  margin-bottom: 0.5rem;
}

.help ul li {
  list-style: disc;
}

.help ol > li::marker {
  color: var(--accent);
  font-weight: 700;
}

.help img {
  max-height: 36rem;
  border: 1px solid var(--line);
  border-radius: 0.75rem;
}

.help th,
.help td {
  padding-left: 0;
  vertical-align: top;
}

.help > nav {
  display: block;
  margin-top: 2rem;
}

.help > nav a {
  display: block;
  padding: 0.65rem 0.75rem;
  border-left: 3px solid var(--line);
  text-decoration: none;
}

.help > nav a[aria-current='page'] {
  border-color: var(--accent);
  font-weight: 700;
}

@media (width >= 70rem) {
  .help {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 11rem;
    align-items: start;
    column-gap: 2.5rem;
  }

  .help > nav {
    position: sticky;
    top: 1rem;
    margin-top: 0;
  }
}

@media print {
  .help,
  .help > article {
    display: block;
  }

  .help > nav {
    display: none;
  }
}
