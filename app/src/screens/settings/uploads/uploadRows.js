// Turns the store's pending work into the rows of the Uploads screen.
import { t } from '../../../i18n/i18n.js';
import {
  findPhoto,
  groupRejectedMutations,
  listUnconfirmedUploads,
  summarisePendingWork,
} from '../../../services/store/selectors.js';
import { formatByteCount, joinDetails } from '../../../utils/format.js';

function getSectionName(task, uploadingIds) {
  if (task.uploadState === 'failed') return 'attention';
  return uploadingIds.includes(task.id) ? 'uploading' : 'waiting';
}

function buildTaskRow(state, task) {
  const kindName = t(`uploads.kinds.${task.kind}`);
  const photo = task.kind === 'photo' ? findPhoto(state, task.id) : null;
  const projectId = photo?.annotation.projectId ?? task.capture?.projectId;
  const title = state.projects.get(projectId)?.title ?? state.reports.get(task.id)?.title;
  const category = photo ? t(`common.stages.${photo.annotation.stage}`) : kindName;
  const details = joinDetails([title && category, formatByteCount(task.byteCount)]);
  return { type: 'task', key: task.id, task, title: title ?? kindName, details };
}

/** Each row has a `key` and a `type`: 'heading', 'rejected', 'task', 'drafts' or 'changes'. */
export function buildUploadRows(state, uploadingIds) {
  const { changeCount } = summarisePendingWork(state);
  const rowsBySection = {
    attention: groupRejectedMutations(state.outbox).map((group) => ({ type: 'rejected', key: group.id, group })),
    uploading: [],
    waiting: changeCount > 0 ? [{ type: 'changes', key: 'changes', changeCount }] : [],
  };
  const draftCount = state.captureDrafts.size;
  if (draftCount > 0) rowsBySection.waiting.push({ type: 'drafts', key: 'drafts', draftCount });
  for (const task of listUnconfirmedUploads(state)) {
    rowsBySection[getSectionName(task, uploadingIds)].push(buildTaskRow(state, task));
  }
  return Object.entries(rowsBySection)
    .filter(([, rows]) => rows.length > 0)
    .flatMap(([key, rows]) => [{ type: 'heading', key }, ...rows]);
}

/** `[{ uri, fileName }]` for the unconfirmed photos among `rows` that still have their file. */
export function listSavablePhotos(rows, paths) {
  return rows
    .filter(({ task }) => task?.kind === 'photo' && task.errorCode !== 'file_missing')
    .map(({ task, title }, index) => ({ uri: paths.getUri(task.localPath), fileName: `${index + 1} ${title}.jpg` }));
}
