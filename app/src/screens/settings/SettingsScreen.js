import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import InviteCard from '../../components/account/InviteCard.js';
import LargeHeader from '../../components/LargeHeader.js';
import NavigationPill from '../../components/NavigationPill.js';
import Screen from '../../components/Screen.js';
import ScrollColumn from '../../components/ScrollColumn.js';
import SplitView from '../../components/SplitView.js';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useBottomOffsets } from '../../hooks/useBottomOffsets.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useMemberships } from '../../hooks/useMemberships.js';
import { ignoreFailure } from '../../services/errors.js';
import AccountSection from './AccountSection.js';
import CompanySection from './CompanySection.js';
import DeviceSection from './DeviceSection.js';
import IdentityCard from './IdentityCard.js';
import RetainedWorkBanners from './RetainedWorkBanners.js';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { isTablet } = useLayout();
  const { abovePill } = useBottomOffsets();
  const invites = useMemberships('invited');

  // Invites arrive with the account, not with a workspace's sync. Offline, the stored ones are shown.
  useFocusEffect(
    useCallback(() => {
      ignoreFailure(session.refreshAccount());
    }, [session]),
  );

  const preferences = (
    <>
      <CompanySection />
      <DeviceSection />
    </>
  );
  const mainPane = (
    <>
      <LargeHeader title={t('settings.title')} />
      <ScrollColumn bottomOffset={abovePill}>
        <View className="gap-2">
          <IdentityCard />
          {invites.map((invite) => (
            <InviteCard key={invite.id} invite={invite} />
          ))}
          <RetainedWorkBanners />
        </View>
        {!isTablet && preferences}
        <AccountSection />
      </ScrollColumn>
      <NavigationPill />
    </>
  );

  return (
    <Screen>
      <SplitView list={mainPane} detail={<ScrollColumn className="pt-8">{preferences}</ScrollColumn>} />
    </Screen>
  );
}
