/* What is around every page. On a phone it is one row at the top, and the account at the foot. */

body > .sidebar {
  display: flex;
  align-items: center;
  padding: 0;
  background: var(--accent);
  color: #fff;
}

.sidebar .brand {
  flex: none;
  margin: 0;
  color: inherit;
}

.sidebar .brand img {
  width: 2rem;
  height: 2rem;
  margin-inline: 0.25rem;
  padding: 0.2rem;
  border-radius: var(--pico-border-radius);
  background: #fff;
  object-fit: contain;
}

.sidebar .brand strong,
.sidebar .find {
  display: none;
}

.sidebar nav {
  flex: 1;
  overflow: auto hidden;
  /* A light edge shows while there is more to scroll to. */
  background:
    linear-gradient(var(--accent) 0 0) right / 2rem 100% no-repeat local,
    linear-gradient(to left, #ffffff80, transparent) right / 1.5rem 100% no-repeat scroll;
}

.sidebar nav a {
  position: relative;
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  align-items: center;
  padding: 0.5rem 0.3rem 0.35rem;
  color: inherit;
  font-size: 0.75rem;
  text-decoration: none;
  white-space: nowrap;
}

.sidebar nav a[aria-current='page'] {
  background: #421d4f;
  font-weight: 700;
}

.sidebar svg {
  width: 1.375rem;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.75;
}

.count {
  padding-inline: 0.4rem;
  border-radius: 1rem;
  background: #f2b84b;
  color: #27202a;
  font-size: 0.75rem;
  font-weight: 700;
}

.sidebar .count {
  position: absolute;
  top: 0.25rem;
  left: 56%;
}

body > .account {
  padding: 0.25rem 1rem;
  background: var(--accent);
  color: #fff;
  font-size: 0.875rem;
}

.account form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 1rem;
}

.account a {
  padding-block: 0.6rem;
  color: inherit;
}

.account button {
  padding-inline: 0;
  border: 0;
  background: none;
  font-size: inherit;
  text-decoration: underline;
}

.sidebar a:focus-visible,
.account :focus-visible {
  outline: 2px solid #fff;
  outline-offset: -2px;
}

.framed {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  min-height: 100vh;
}

@media (width >= 56rem) {
  .framed {
    display: block;
    padding-left: 15rem;
  }

  .framed > .sidebar,
  .framed > .account {
    position: fixed;
    left: 0;
    width: 15rem;
  }

  .framed > .sidebar {
    top: 0;
    bottom: 0;
    display: block;
    padding: 1.25rem 0.75rem 5rem;
    overflow-y: auto;
  }

  .framed > .account {
    bottom: 0;
  }

  body.framed > main {
    padding: 2rem;
  }

  .sidebar .brand {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    margin-bottom: 1rem;
    line-height: 1.25;
  }

  .sidebar .brand img {
    width: 2.75rem;
    height: 2.75rem;
    margin: 0;
  }

  .sidebar .brand strong,
  .sidebar .find {
    display: block;
  }

  .sidebar nav {
    flex-direction: column;
  }

  .sidebar nav a {
    flex-direction: row;
    gap: 0.75rem;
    padding: 0.65rem 0.75rem;
    border-radius: var(--pico-border-radius);
    font-size: 1rem;
  }

  .sidebar .count {
    position: static;
    margin-left: auto;
    font-size: 0.875rem;
  }
}
