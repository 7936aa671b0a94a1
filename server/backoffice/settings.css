.setting :is(input:not([type='radio']), select, textarea),
.setting details.more {
  max-width: 36rem;
}

.setting :is(input:not([type='radio']), select, textarea) {
  display: block;
}

/* Translations belong to the field above them. */
.setting details.more {
  margin-top: -0.75rem;
  border-top: 0;
}

.setting details.more > summary:not([role]) {
  padding-block: 0.75rem;
  font-size: 0.875rem;
  line-height: 1.4;
}

.setting-list > details.confirm {
  padding-block: 0.25rem;
  border-bottom: 1px solid var(--line);
}

.setting-list > details.confirm > summary:not([role]) {
  display: flex;
  justify-content: space-between;
  width: auto;
  line-height: 1.5;
}

.setting-list > details.confirm > summary::after {
  flex: none;
  margin-top: 0.25rem;
}

.setting-list > details.confirm:last-child {
  border-bottom: 0;
}

.setting-list > details.confirm:last-child > summary {
  font-weight: 600;
}

/* Saving is what she has come for, and removing is rare. */
.setting-list .buttons > button:first-child {
  background: var(--accent);
  color: #fff;
}

.setting-list button.danger {
  margin-left: auto;
  background: none;
  color: var(--pico-del-color);
}

.secret {
  padding: 0.75rem;
  border: 1px dashed #777;
  background: #fff;
  font-family: monospace;
  font-size: 1.125rem;
  white-space: pre-line;
}

.qr + .secret {
  margin-top: 1rem;
  text-align: center;
}

@media screen {
  .on-paper {
    display: none;
  }
}

@media print {
  .recovery-key :is(#key, form),
  #recovery-codes + form {
    display: none;
  }
}

.old-records .rows > li > :first-child {
  flex-basis: 8rem;
}

.old-records .rows + details.confirm {
  margin-top: 0.5rem;
  border-top: 1px solid var(--line);
}

.first-steps {
  padding: 0;
}

.first-steps li {
  display: flex;
  gap: 0.75rem;
  align-items: baseline;
  margin: 0;
  list-style: none;
}

.first-steps a {
  padding-block: 0.625rem;
}

.first-steps .tag {
  flex: 0 0 4rem;
  text-align: center;
}
