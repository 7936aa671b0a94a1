.setting-list > details.confirm {
  padding-block: 0.25rem;
  border-bottom: 1px solid var(--line);
}

.setting-list > details.confirm:last-child {
  border-bottom: 0;
}

.secret {
  padding: 0.75rem;
  border: 1px dashed #777;
  background: #fff;
  font-family: monospace;
  font-size: 1.125rem;
  white-space: pre-line;
}

.first-steps {
  padding: 0;
}

.first-steps li {
  display: flex;
  gap: 0.75rem;
  align-items: baseline;
  list-style: none;
}

.first-steps .tag {
  flex: 0 0 4rem;
  text-align: center;
}
