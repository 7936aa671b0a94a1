import { type ReactElement, use, useEffect, useState } from 'react';

import { blankDraft, type Draft, findDraft, saveDraft } from '@/api/drafts';
import { isLocked } from '@/api/lock-state';
import { useCreateTicket } from '@/api/support';
import { Button } from '@/components/basics/button';
import { Callout } from '@/components/basics/callout';
import { Text } from '@/components/basics/text';
import { Screen } from '@/components/frames/screen';
import { StandIn } from '@/components/frames/screen-frame';
import { ProblemPicture } from '@/components/support/problem-picture';
import { Tiles, toggled } from '@/components/support/tiles';
import { ChevronRight } from '@/constants/icons';
import { PROBLEM_SIZES } from '@/constants/support';
import { COLORS } from '@/constants/theme';
import { usePhraseBook, useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import { noteUse } from '@/session/support-lock';
import { type Problem, PROBLEMS } from '@contract/problems';
import type { PicturedTicket } from '@contract/support';

import { PictureQuestions } from './picture-questions';
import { Received } from './received';

interface ProblemsProps {
  problems: Problem[];
  onChange(problems: Problem[]): void;
  onDone(): void;
}

function ChooseProblems({ problems, onChange, onDone }: ProblemsProps): ReactElement {
  const t = useT();
  const captions = usePhraseBook().problems;
  const [hasTried, setTried] = useState(false);
  const isEmpty = problems.length === 0;
  return (
    <Screen
      hasBack
      title={t('whatIsWrong')}
      footer={
        <>
          {hasTried && isEmpty && <Callout tone="danger" text={t('tapPictures')} spoken />}
          <Button
            icon={ChevronRight}
            label={t('goOn')}
            onPress={isEmpty ? () => setTried(true) : onDone}
          />
        </>
      }
    >
      <Text color={COLORS.quiet}>{t('tapPictures')}</Text>
      <Tiles
        label={t('whatIsWrong')}
        options={PROBLEMS}
        labelOf={(problem) => captions[problem]}
        pictureOf={(problem) => <ProblemPicture problem={problem} size={PROBLEM_SIZES.tile} />}
        chosen={problems}
        onPress={(problem) => onChange(toggled(PROBLEMS, problems, problem))}
      />
    </Screen>
  );
}

/** Two steps: her problems, and then a few questions that she may all leave out. */
export function PictureTicketScreen({
  route,
  navigation,
}: ScreenProps<'PictureTicket'>): ReactElement {
  const [draft, setDraft] = useState<Draft>(
    () => findDraft(route.params?.draft ?? '') ?? { ...blankDraft(), problems: [] },
  );
  const { requestKey, problems = [] } = draft;
  const [hasChosen, setChosen] = useState(problems.length > 0);
  const create = useCreateTicket(requestKey);
  const change = (changes: Partial<Draft>): void => {
    const next = { ...draft, ...changes };
    noteUse();
    setDraft(next);
    saveDraft(next);
  };

  // In the address, so that a browser's reload comes back to it.
  useEffect(() => navigation.setParams({ draft: requestKey }), [navigation, requestKey]);
  const backLeadsToPictures =
    use(StandIn) === null && hasChosen && !create.isPending && !create.isSuccess;
  useEffect(() => {
    if (!backLeadsToPictures) return undefined;
    return navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      setChosen(false);
    });
  }, [navigation, backLeadsToPictures]);

  const send = (ticket: PicturedTicket): void =>
    create.mutate(ticket, {
      onSuccess: ({ id }) => isLocked() || navigation.replace('Ticket', { id }),
    });

  if (create.isSuccess) return <Received ticket={create.data} />;
  return hasChosen ? (
    <PictureQuestions draft={draft} onChange={change} write={create} onSend={send} />
  ) : (
    <ChooseProblems
      problems={problems}
      onChange={(chosen) => change({ problems: chosen })}
      onDone={() => setChosen(true)}
    />
  );
}
