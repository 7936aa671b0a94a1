import { type ReactElement, use, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Clock, Phone } from '@/constants/icons';
import { HELPLINE_ICONS } from '@/constants/support';
import { COLORS, RADIUS, SIZE, SPACE, TONES } from '@/constants/theme';
import { openOutside } from '@/device/platform';
import { useLanguage, useT } from '@/i18n/translate';
import { type Helpline, helplineLink, textIn } from '@contract/charity';

import { Dialog } from '../basics/dialog';
import { BriefFact } from '../basics/fact';
import { Glyph } from '../basics/glyph';
import { Column, Row } from '../basics/layout';
import { Shortcut } from '../basics/shortcut';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { CurrentCharity } from '../frames/current-charity';

interface Props {
  name: string;
  number: string;
  kind: Helpline['kind'];
  isEmergency?: boolean;
}

/** The number is written out, for when no dialler opens. */
function HelplineRow({ name, number, kind, isEmergency }: Props): ReactElement {
  const t = useT();
  const { ink, fill } = TONES[isEmergency ? 'danger' : 'accent'];
  const open = (): void => openOutside(helplineLink({ kind, number }));
  return (
    <Touchable onPress={open} style={[styles.row, { backgroundColor: fill }]}>
      <Glyph icon={HELPLINE_ICONS[kind]} color={ink} size={SIZE.iconLarge} />
      <Column gap="xxs">
        <Text type="strong" color={ink}>
          {name}
        </Text>
        <Text type="small" color={ink}>{`${t(`helpline${kind}`)} · ${number}`}</Text>
      </Column>
    </Touchable>
  );
}

/** Needs no account, no signal and no PIN. */
export function Helplines(): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  const charity = use(CurrentCharity);
  if (!charity) return null;
  return (
    <Column gap="xs">
      <HelplineRow name={t('emergency')} number={charity.emergencyNumber} kind="call" isEmergency />
      {charity.helplines?.map(({ name, ...line }, index) => (
        <HelplineRow key={index} name={textIn(name, language)} {...line} />
      ))}
      <Text type="small" color={COLORS.quiet}>
        {t('callLogNote')}
      </Text>
    </Column>
  );
}

/** Opens every number. It draws nothing if the charity has no lines of its own. */
export function HelplinesButton({ label }: { label: string }): ReactElement | null {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  if (!use(CurrentCharity)?.helplines?.length) return null;
  return (
    <>
      <Shortcut icon={Phone} label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={t('numbersToCall')} onClose={close}>
          <Helplines />
        </Dialog>
      )}
    </>
  );
}

/** The emergency number, with the other lines one tap away. */
export function BriefHelplines(): ReactElement {
  const t = useT();
  const charity = use(CurrentCharity);
  if (!charity?.helplines?.length) return <Helplines />;
  return (
    <Row wrap gap="xs" style={styles.brief}>
      <HelplineRow name={t('emergency')} number={charity.emergencyNumber} kind="call" isEmergency />
      <HelplinesButton label={t('moreNumbers')} />
    </Row>
  );
}

export function ReplyHours(): ReactElement | null {
  const language = useLanguage();
  const hours = use(CurrentCharity)?.replyHours;
  return hours ? (
    <BriefFact icon={Clock} isSmall>
      {textIn(hours, language)}
    </BriefFact>
  ) : null;
}

const styles = StyleSheet.create({
  brief: { alignItems: 'stretch' },
  row: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
});
