import { Children, type ReactElement, type ReactNode } from 'react';

import type { Language } from '@contract/languages';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  id: 'Indonesian',
  tl: 'Tagalog',
  my: 'Burmese',
  ta: 'Tamil',
};

export function showCount(count: number): string {
  return count.toLocaleString('en');
}

export type Tone = 'good' | 'waiting' | 'danger' | 'new' | 'plain';

export function Tag({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return <span className={`tag ${tone}`}>{children}</span>;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactElement {
  return (
    <dl className="facts">
      {Object.entries(facts).map(
        ([name, value]) =>
          value && (
            <div key={name}>
              <dt>{name}</dt>
              <dd>{value}</dd>
            </div>
          ),
      )}
    </dl>
  );
}

export function List({ empty, children }: { empty: string; children: ReactNode }): ReactElement {
  if (Children.count(children) === 0) return <p className="quiet">{empty}</p>;
  return <ul className="rows">{children}</ul>;
}

interface RowProps {
  id?: string;
  tone?: 'danger';
  /** `_blank` where leaving the page would lose a form. */
  target?: '_blank';
  href: string;
  title: string;
  detail: ReactNode;
  children?: ReactNode;
}

export function Row({ id, tone, target, href, title, detail, children }: RowProps): ReactElement {
  return (
    <li id={id} className={tone}>
      <div>
        <a href={href} target={target}>
          {title}
        </a>
        <small>{detail}</small>
      </div>
      <div className="side">{children}</div>
    </li>
  );
}

/** Scrolls sideways where it does not fit, by keyboard too. */
export function WideTable({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <div className="wide" role="region" aria-label={label} tabIndex={0}>
      <table>{children}</table>
    </div>
  );
}

export function Figures({ figures }: { figures: Record<string, ReactNode> }): ReactElement {
  return (
    <dl className="figures">
      {Object.entries(figures).map(([name, figure]) => (
        <div key={name}>
          <dt>{name}</dt>
          <dd>{typeof figure === 'number' ? showCount(figure) : figure}</dd>
        </div>
      ))}
    </dl>
  );
}

export function Phone({ number }: { number: string | null }): ReactNode {
  return number ? <a href={`tel:${number}`}>{number}</a> : 'No phone';
}

export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** How full something is, in words and as a bar. `namesSeats` is for a list, where no label says what is counted. */
export function Fullness({
  taken,
  of,
  namesSeats,
}: {
  taken: number;
  of: number;
  namesSeats?: boolean;
}): ReactElement {
  return (
    <span className="fullness">
      {`${taken} of ${namesSeats ? countOf(of, 'seat') : of}${taken > of ? `, ${taken - of} over` : ''}`}
      <progress value={taken} max={of} aria-hidden />
    </span>
  );
}
