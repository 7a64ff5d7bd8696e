import { useNavigation } from '@react-navigation/native';
import { canEditWorkspace, canOpenTeam } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import { useActor } from '../../hooks/useActor.js';
import { useRecords } from '../../hooks/useRecords.js';
import { describeTeamSize } from './team/teamMembers.js';
import { useMembers } from './team/useMembers.js';

export default function CompanySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const company = useRecords((state) => state.workspace.name);
  const members = useMembers();
  if (!canEditWorkspace(actor)) return null;

  return (
    <Section title={t('settings.sections.company')}>
      <ListRow
        icon="color-palette-outline"
        title={t('branding.title')}
        subtitle={t('settings.brandingHint')}
        onPress={() => navigation.navigate('Branding')}
      />
      {canOpenTeam(actor) && (
        <ListRow
          icon="people-outline"
          title={t('team.title')}
          subtitle={describeTeamSize(members)}
          onPress={() => navigation.navigate('Team')}
        />
      )}
      <ListRow
        icon="business-outline"
        title={t('settings.companyName.title')}
        subtitle={company}
        onPress={() => navigation.navigate('CompanyName')}
      />
    </Section>
  );
}
