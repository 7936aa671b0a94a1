.phones {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;
  margin-block: 1rem;
}

.phones figure {
  max-width: 100%;
  margin: 0;
}

.phone {
  width: 20rem;
  max-width: 100%;
  height: 32rem;
  overflow: auto;
  padding: 1rem;
  border: 0.375rem solid #27202a;
  border-radius: 1.5rem;
  background: #faf6f1;
}

.phone:lang(my) {
  line-height: 1.8;
}

.phone img {
  margin-bottom: 0.75rem;
  border-radius: 0.625rem;
}

.phone strong {
  display: block;
  margin-bottom: 0.5rem;
  font-size: 1.375rem;
}

.phone .ask {
  display: block;
  padding: 0.75rem;
  border-radius: 0.625rem;
  background: var(--accent);
  color: #fff;
  font-weight: 700;
  text-align: center;
}

.to-copy + .to-copy {
  margin-top: 1.5rem;
}
