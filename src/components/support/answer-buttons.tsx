import type { ReactElement } from 'react';

import { Clock, TriangleAlert } from '@/constants/icons';
import { useOnline } from '@/device/status';
import { usePhraseBook, useT } from '@/i18n/translate';
import type { Answer } from '@contract/phrases';

import { Chip } from '../basics/chip';
import { Row } from '../basics/layout';
import { Choices } from '../forms/choices';

interface Props {
  question: string;
  answers: readonly Answer[];
  /** The last one that staff have. Only that one is ticked. */
  given: string | undefined;
  /** A newer one, which they do not have yet. */
  unsent: { isSending?: boolean } | undefined;
  onAnswer(answer: Answer): void;
}

/** They stay after she has answered, so that a wrong tap is mended by the right one. */
export function AnswerButtons({ question, answers, given, unsent, onAnswer }: Props): ReactElement {
  const t = useT();
  const { phrases } = usePhraseBook();
  return (
    <>
      <Choices
        label={question}
        options={answers}
        labelOf={(answer) => phrases[answer]}
        value={answers.find((answer) => answer === given)}
        disabled={!useOnline()}
        onChange={(answer) => (answer !== given || unsent) && onAnswer(answer)}
      />
      {unsent && (
        <Row>
          {unsent.isSending ? (
            <Chip icon={Clock} tone="plain" label={t('sending')} />
          ) : (
            <Chip icon={TriangleAlert} tone="waiting" label={t('notSent')} />
          )}
        </Row>
      )}
    </>
  );
}
