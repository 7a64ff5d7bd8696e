import { joinDetails } from '../../utils/format.js';
import ListRow from '../ListRow.js';
import ProjectCover from './ProjectCover.js';
import StatusBadge from './StatusBadge.js';

/** A compact project row for lists that mix statuses. `detail` follows the reference. */
export default function ProjectRow({ project, detail, onPress }) {
  return (
    <ListRow
      left={<ProjectCover projectId={project.id} size={66} />}
      title={project.title}
      subtitle={joinDetails([project.reference, detail])}
      onPress={onPress}
      className="mb-2"
    >
      <StatusBadge status={project.status} className="mt-1 self-start" />
    </ListRow>
  );
}
