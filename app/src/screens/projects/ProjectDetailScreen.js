import Screen from '../../components/Screen.js';
import ProjectDetail from './detail/ProjectDetail.js';

export default function ProjectDetailScreen({ navigation, route }) {
  const { projectId } = route.params;
  return (
    <Screen>
      <ProjectDetail key={projectId} projectId={projectId} onClose={() => navigation.goBack()} />
    </Screen>
  );
}
