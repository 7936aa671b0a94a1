import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';

import { BrandPanel } from './brand-panel';
import { Row } from './layout';
import { Text } from './text';

interface Props {
  charityName: string;
  holder: string;
  memberNo: string;
  expiresAt: string;
}

export function MembershipCard({ charityName, holder, memberNo, expiresAt }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const entries = [
    { label: t('memberNo'), value: memberNo },
    { label: t('validThrough'), value: format.date(expiresAt) },
  ];
  return (
    <BrandPanel name={charityName}>
      <Text type="title" color={COLORS.onAccent}>
        {holder}
      </Text>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        {entries.map(({ label, value }) => (
          <View key={label} style={{ maxWidth: '100%' }}>
            <Text type="label" color={COLORS.onAccentQuiet}>
              {label}
            </Text>
            <Text type="heading" color={COLORS.onAccent}>
              {value}
            </Text>
          </View>
        ))}
      </Row>
    </BrandPanel>
  );
}
