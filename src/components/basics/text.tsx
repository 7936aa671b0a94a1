import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { LINE_HEIGHTS, SCRIPTS } from '@/constants/languages';
import { COLORS, TYPE, type TypeStyle } from '@/constants/theme';
import { FONT_FAMILY, scalable } from '@/device/platform';

// By the text's own script, since a Burmese name or message can appear in any language.
function lineHeightOf(text: string): number {
  if (SCRIPTS.burmese.test(text)) return LINE_HEIGHTS.burmese;
  return SCRIPTS.tamil.test(text) ? LINE_HEIGHTS.tamil : LINE_HEIGHTS.latin;
}

export function typeStyle(type: TypeStyle, text: string): TextStyle {
  const { size, weight } = TYPE[type];
  return {
    fontSize: scalable(size),
    lineHeight: scalable(Math.ceil(size * lineHeightOf(text))),
    fontWeight: weight,
    fontFamily: FONT_FAMILY,
  };
}

interface Props extends TextProps {
  children: string;
  type?: TypeStyle;
  color?: string;
  centered?: boolean;
}

export function Text({
  type = 'body',
  color = COLORS.text,
  centered,
  style,
  ...props
}: Props): ReactElement {
  const textAlign = centered ? 'center' : undefined;
  return (
    <NativeText
      {...props}
      style={[
        typeStyle(type, props.children),
        { color, textAlign, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        style,
      ]}
    />
  );
}

export function Heading({
  level = 2,
  type = 'heading',
  ...props
}: Props & { level?: 1 | 2 }): ReactElement {
  return <Text role="heading" aria-level={level} type={type} {...props} />;
}
