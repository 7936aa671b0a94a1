import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { useT } from '@/i18n/translate';

import { ConfirmDialog } from '../basics/confirm-dialog';
import { Text } from '../basics/text';

/** Asks before going back would lose what she typed. It never stops the app's own moves. */
export function LeaveGuard({
  when,
  onLeave,
}: {
  when: boolean;
  onLeave?(): void;
}): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();

  useEffect(() => {
    if (!when) return undefined;
    return navigation.addListener('beforeRemove', (event) => {
      const { action } = event.data;
      if (action.type !== 'GO_BACK' && action.type !== 'POP') return;
      event.preventDefault();
      setHeld(action);
    });
  }, [navigation, when]);

  if (!held) return null;
  return (
    <ConfirmDialog
      title={t('leaveTitle')}
      confirmLabel={t('leave')}
      closeLabel={t('stay')}
      onConfirm={() => {
        onLeave?.();
        navigation.dispatch(held);
      }}
      onClose={() => setHeld(undefined)}
      destructive
      worksOffline
    >
      <Text>{t('leaveBody')}</Text>
    </ConfirmDialog>
  );
}
