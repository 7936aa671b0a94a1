import type { ReactElement } from 'react';

import { COLORS } from '@/constants/theme';
import { usePhraseBook } from '@/i18n/translate';
import type { Ticket } from '@contract/support';

import { Column } from '../basics/layout';
import { Heading, Text } from '../basics/text';
import { MessageBubble } from './message-bubble';
import { ProblemList } from './problem-list';

function Answered({ question, answer }: { question: string; answer: string }): ReactElement {
  return (
    <Column gap="xxs">
      <Text type="small" color={COLORS.quiet}>
        {question}
      </Text>
      <Text>{answer}</Text>
    </Column>
  );
}

/** What she asked. Of a ticket told with pictures, the subject and description are English, and are not shown. */
export function FirstMessage({ ticket }: { ticket: Ticket }): ReactElement {
  const { phrases } = usePhraseBook();
  const { problems, safe, safeTimes = [], subject, description, words, createdAt } = ticket;
  const text = problems ? words : description;
  return (
    <MessageBubble author={ticket.openedByStaff ? 'Staff' : 'User'} sentAt={createdAt}>
      {problems ? <ProblemList problems={problems} /> : <Heading type="strong">{subject}</Heading>}
      {safe && <Answered question={phrases.AreYouSafe} answer={phrases[safe]} />}
      {safeTimes.length > 0 && (
        <Answered
          question={phrases.WhenToReach}
          answer={safeTimes.map((time) => phrases[time]).join(' · ')}
        />
      )}
      {text ? <Text selectable>{text}</Text> : null}
    </MessageBubble>
  );
}
