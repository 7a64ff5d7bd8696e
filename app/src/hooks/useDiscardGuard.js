import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm.js';

/** Asks before the screen closes while `isDirty`. After a save, call `allowLeave()` and then navigate. */
export function useDiscardGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isLeaveAllowedRef.current) {
      leaveScreen();
      return;
    }
    requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
      onConfirm: leaveScreen,
    });
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);

  return { allowLeave };
}
