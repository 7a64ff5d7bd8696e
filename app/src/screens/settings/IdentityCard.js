import { useNavigation } from '@react-navigation/native';
import { getDisplayName } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Avatar from '../../components/Avatar.js';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import { useActor } from '../../hooks/useActor.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSession } from '../../hooks/useSession.js';

export default function IdentityCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSession((state) => state.user);
  const company = useRecords((state) => state.workspace.name);
  const role = t(`common.roles.${useActor().role}`);
  const name = user.name ?? t('settings.profile.add');

  return (
    <Card
      accessibilityLabel={`${name}, ${company}, ${role}`}
      accessibilityHint={t('settings.profile.editHint')}
      onPress={() => navigation.navigate('Profile')}
      className="flex-row items-center gap-3 p-3"
    >
      <Avatar name={getDisplayName(user)} isProminent />
      <View className="flex-1 gap-px">
        <AppText variant="cardTitle" tone={user.name ? 'ink' : 'link'} numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="meta" tone="secondary" numberOfLines={2}>
          {company}
        </AppText>
      </View>
      <Badge tone="warning" label={role} />
    </Card>
  );
}
