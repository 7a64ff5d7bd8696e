import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useConfirm } from '../../hooks/useConfirm.js';
import { useToast } from '../../hooks/useToast.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import IconTile from '../IconTile.js';

/** An invite addressed to the signed-in user. */
export default function InviteCard({ invite }) {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { showToast } = useToast();
  const { runAction, isRunning } = useAsyncAction();
  const requestConfirmation = useConfirm();
  const company = invite.workspaceName;

  async function acceptInvite() {
    await session.acceptInvite(invite.id);
    showToast({ message: t('settings.invite.accepted', { company }) });
  }

  function handleDecline() {
    requestConfirmation({
      title: t('settings.invite.declineTitle'),
      message: t('settings.invite.declineMessage', { company }),
      confirmLabel: t('settings.invite.declineConfirm'),
      isDestructive: true,
      onConfirm: () => runAction(() => session.declineInvite(invite.id)),
    });
  }

  return (
    <Card isSelected className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="mail-unread-outline" />
        <View className="flex-1 gap-px">
          <AppText variant="cardTitle">{company}</AppText>
          <AppText variant="meta" tone="secondary">
            {t('settings.invite.role', { role: t(`common.roles.${invite.role}`) })}
          </AppText>
        </View>
      </View>
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          label={t('settings.invite.decline')}
          accessibilityLabel={t('settings.invite.declineLabel', { company })}
          isDisabled={isRunning}
          onPress={handleDecline}
          className="flex-1 !bg-tile"
        />
        <Button
          label={t('settings.invite.accept')}
          accessibilityLabel={t('settings.invite.acceptLabel', { company })}
          isDisabled={isRunning}
          onPress={() => runAction(acceptInvite)}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
