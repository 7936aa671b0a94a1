import type { ReactElement } from 'react';

import { CircleCheck } from '@/constants/icons';
import { Monitor, Smartphone } from '@/constants/rare-icons';
import { COLORS } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { SignInRecord } from '@contract/accounts';

import { Card } from '../basics/card';
import { Chip } from '../basics/chip';
import { Emblem } from '../basics/emblem';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';

export function SignInCard({ signIn }: { signIn: SignInRecord }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { device, isThisOne, signedInAt, lastUsedAt } = signIn;
  const lines = [
    signedInAt && t('signedInOn', { day: format.day(signedInAt) }),
    !isThisOne && t('lastUsedOn', { day: format.day(lastUsedAt) }),
  ].filter(Boolean);
  return (
    <Card>
      <Row gap="md">
        <Emblem icon={device === 'Computer' ? Monitor : Smartphone} />
        <Column gap="xxs">
          <Row wrap>
            <Text type="strong">{t(`device${device ?? 'Unknown'}`)}</Text>
            {isThisOne && <Chip icon={CircleCheck} tone="good" label={t('thisPhone')} />}
          </Row>
          {lines.length > 0 && (
            <Text type="small" color={COLORS.quiet}>
              {lines.join('\n')}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
