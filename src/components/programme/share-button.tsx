import { type ReactElement, useState } from 'react';

import { Check, Share2 } from '@/constants/icons';
import { shareLink, webAddressOf } from '@/device/platform';
import { useT } from '@/i18n/translate';

import { Button } from '../basics/button';

export function ShareButton({ text, path }: { text: string; path: string }): ReactElement {
  const t = useT();
  const [isCopied, setCopied] = useState(false);
  // It fails when she closes the phone's share sheet, which needs no word.
  const share = (): void =>
    void shareLink(text, webAddressOf(path)).then(setCopied, () => undefined);
  return (
    <Button
      look="link"
      icon={isCopied ? Check : Share2}
      label={t(isCopied ? 'linkCopied' : 'share')}
      onPress={share}
    />
  );
}
