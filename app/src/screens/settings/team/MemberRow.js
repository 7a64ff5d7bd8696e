import { getDisplayName, getInviteExpiryMs, isInviteExpired } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar.js';
import Badge from '../../../components/Badge.js';
import ListRow from '../../../components/ListRow.js';
import { useActor } from '../../../hooks/useActor.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { formatDate } from '../../../utils/format.js';

export default function MemberRow({ member, onPress }) {
  const { t } = useTranslation();
  const { store } = useWorkspaceServices();
  const actor = useActor();
  const name = getDisplayName(member);
  const role = t(`common.roles.${member.role}`);
  const isExpired = isInviteExpired(member, store.getCorrectedTimeMs());

  function describeStatus() {
    if (isExpired) return t('team.inviteExpired');
    if (member.status === 'invited') return t('team.inviteExpires', { date: formatDate(getInviteExpiryMs(member)) });
    if (member.status === 'removed') return t('team.removed');
    return member.name ? member.email : t('team.active');
  }

  const title = member.userId === actor.userId ? t('team.you', { name }) : name;
  const subtitle = describeStatus();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      subtitleTone={isExpired ? 'danger-ink' : 'secondary'}
      accessibilityLabel={`${title}, ${role}, ${subtitle}`}
      icon={member.status === 'invited' ? 'mail-outline' : null}
      left={<Avatar name={name} />}
      onPress={onPress}
    >
      <Badge label={role} tone={member.role === 'owner' ? 'warning' : 'neutral'} className="mt-1 self-start" />
    </ListRow>
  );
}
