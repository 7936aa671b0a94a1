import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Ban } from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';

import { Chip } from '../basics/chip';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { BrandPanel } from '../frames/brand-panel';

interface Props {
  isExpired: boolean;
  holder: string;
  memberNo: string;
  expiresAt: string;
}

export function MembershipCard({ isExpired, holder, memberNo, expiresAt }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const entries = [
    { label: t('memberNo'), value: memberNo },
    { label: t(isExpired ? 'endedOn' : 'validThrough'), value: format.date(expiresAt) },
  ];
  return (
    <BrandPanel isLapsed={isExpired}>
      <Text type="title" color={COLORS.onAccent}>
        {holder}
      </Text>
      {isExpired && (
        <Row>
          <Chip icon={Ban} tone="danger" label={t('membershipExpired')} />
        </Row>
      )}
      <Row wrap style={{ justifyContent: 'space-between' }}>
        {entries.map(({ label, value }) => (
          <View key={label} style={{ maxWidth: '100%' }}>
            <Text type="label" color={isExpired ? COLORS.onAccent : COLORS.onAccentQuiet}>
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
