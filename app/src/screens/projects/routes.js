import EvidenceExportScreen from './EvidenceExportScreen.js';
import ProjectDetailScreen from './ProjectDetailScreen.js';
import ProjectFormScreen from './ProjectFormScreen.js';
import ProjectsScreen from './ProjectsScreen.js';

export const projectsRoutes = {
  Projects: { component: ProjectsScreen },
  ProjectForm: { component: ProjectFormScreen },
  ProjectDetail: { component: ProjectDetailScreen },
  EvidenceExport: { component: EvidenceExportScreen },
};
