import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChevronRight } from '@/constants/icons';
import { CANCELLED_LOOK, NOTICE_LOOKS, type StatusLook } from '@/constants/statuses';
import { COLORS, SIZE, SPACE, TONES } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useLanguage, useT } from '@/i18n/translate';
import { NOTICES } from '@contract/notice-kinds';
import {
  FEW_MEETINGS,
  isSessionCancelled,
  type Wordable,
  type Wording,
  wordNotice,
} from '@contract/notice-wording';
import type { Update } from '@contract/notices';

import { Badge } from '../basics/badge';
import { Callout } from '../basics/callout';
import { Card } from '../basics/card';
import { Emblem } from '../basics/emblem';
import { Glyph } from '../basics/glyph';
import { Column, Row } from '../basics/layout';
import { LinkedText } from '../basics/linked-text';
import { Text } from '../basics/text';
import { CurrentCharity } from '../frames/current-charity';

function useWording(update: Wordable, most?: number): Wording & StatusLook {
  const currency = use(CurrentCharity)?.currency;
  const voice = { ...useFormat(), t: useT(), language: useLanguage(), currency };
  return {
    ...wordNotice(update, voice, most),
    ...(isSessionCancelled(update) ? CANCELLED_LOOK : NOTICE_LOOKS[NOTICES[update.kind].claim]),
  };
}

interface Props {
  update: Update;
  onPress(): void;
}

/** For Home, where all are new, and her next day out must stay in view below them. */
export function NewsRow({ update, onPress }: Props): ReactElement {
  const { headline, subject, lines: all, icon, tone } = useWording(update, FEW_MEETINGS);
  const t = useT();
  // What it was before is one tap away.
  const saysWhatIsNow = all.some((line) => line.startsWith(`${t('now')}:`));
  const lines = all.filter((line) => !(saysWhatIsNow && line.startsWith(`${t('before')}:`)));
  const { ink, fill } = TONES[tone];
  return (
    <Card onPress={onPress} style={[styles.news, { backgroundColor: fill, borderColor: fill }]}>
      <Row>
        <Glyph icon={icon} color={ink} />
        <View style={styles.body}>
          {/* These two share a line only where more lines follow, to save room. */}
          <View style={lines.length > 0 && styles.heading}>
            <Text type="label" color={ink}>
              {headline}
            </Text>
            {subject !== undefined && <Text type="label">{subject}</Text>}
          </View>
          {lines.length > 0 && <Text type="small">{lines.join('\n')}</Text>}
        </View>
        <Glyph icon={ChevronRight} color={COLORS.quiet} />
      </Row>
    </Card>
  );
}

export function UpdateRow({ update, onPress }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { headline, subject, lines, icon, tone } = useWording(update);
  const { ink } = TONES[tone];
  return (
    <Card onPress={onPress} style={[styles.row, !update.read && { borderColor: ink }]}>
      <Row>
        <Emblem icon={icon} tone={tone} />
        <Column gap="xxs" style={styles.body}>
          <Text type={subject ? 'label' : 'strong'} color={subject ? ink : COLORS.text}>
            {headline}
          </Text>
          {subject !== undefined && <Text type="strong">{subject}</Text>}
        </Column>
        <Glyph icon={ChevronRight} color={COLORS.quiet} />
      </Row>
      {lines.length > 0 && <Text>{lines.join('\n')}</Text>}
      <Row wrap>
        {!update.read && <Badge>{t('isNew')}</Badge>}
        <Text type="small" color={COLORS.quiet}>
          {format.dayAndTime(update.createdAt)}
        </Text>
      </Row>
    </Card>
  );
}

/** An update on the screen of the activity or course that it is about. */
export function UpdateCallout({ update }: { update: Wordable }): ReactElement {
  const { headline, lines, icon, tone } = useWording(update);
  return (
    <Callout tone={tone} icon={icon} text={headline}>
      {lines.length > 0 && <LinkedText>{lines.join('\n')}</LinkedText>}
    </Callout>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, padding: SPACE.md },
  news: { padding: SPACE.sm, minHeight: SIZE.touch, justifyContent: 'center' },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  body: { flex: 1 },
});
