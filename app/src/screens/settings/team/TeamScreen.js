import { canManageRole, canOpenTeam } from '@workmark/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import BottomBar from '../../../components/BottomBar.js';
import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import OfflineBanner from '../../../components/OfflineBanner.js';
import Screen from '../../../components/Screen.js';
import ScreenHeader from '../../../components/ScreenHeader.js';
import ScrollColumn from '../../../components/ScrollColumn.js';
import Section from '../../../components/Section.js';
import { useActor } from '../../../hooks/useActor.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import RestrictedScreen from '../RestrictedScreen.js';
import MemberRow from './MemberRow.js';
import MemberSheets from './MemberSheets.js';
import { describeTeamSize, groupMembersByStatus } from './teamMembers.js';
import { useMembers } from './useMembers.js';

export default function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const { sync } = useWorkspaceServices();
  const actor = useActor();
  const members = useMembers();
  const [selectedMember, setSelectedMember] = useState(null);

  useEffect(() => {
    sync.syncNow();
  }, [sync]);

  return (
    <RestrictedScreen title={t('team.title')} isAllowed={canOpenTeam}>
      <Screen>
        <ScreenHeader title={t('team.title')} subtitle={describeTeamSize(members)} />
        <ScrollColumn bottomOffset={0}>
          <OfflineBanner message={t('team.offline')} />
          {groupMembersByStatus(members).map((group) => (
            <Section key={group.status} title={t(`team.sections.${group.status}`)}>
              {group.members.map((member) => (
                <MemberRow
                  key={member.id}
                  member={member}
                  onPress={canManageRole(actor, member.role) ? () => setSelectedMember(member) : undefined}
                />
              ))}
            </Section>
          ))}
          {members.length === 1 && (
            <EmptyState icon="people-outline" title={t('team.aloneTitle')} message={t('team.aloneMessage')} />
          )}
        </ScrollColumn>
        <BottomBar isNarrow>
          <Button
            icon="person-add"
            label={t('team.invite.title')}
            onPress={() => navigation.navigate('Invite')}
            className="flex-1"
          />
        </BottomBar>
        <MemberSheets member={selectedMember} onClose={() => setSelectedMember(null)} />
      </Screen>
    </RestrictedScreen>
  );
}
