import { buildPhoto } from '@workmark/domain/test/factories.js';
import { describe, expect, it } from 'vitest';
import { buildAnnotationEdit, buildDeletion, buildMove } from '../../src/services/photos/bulkEdits.js';

describe('buildAnnotationEdit', () => {
  it('updates only the photos whose value differs', () => {
    const photos = ['before', 'after'].map((stage) => buildPhoto({ annotation: { stage } }));

    const { mutations } = buildAnnotationEdit(photos, 'stage', 'after');

    expect(mutations).toEqual([{ type: 'annotation.update', recordId: photos[0].id, fields: { stage: 'after' } }]);
  });

  it('reverts each photo to its own previous value', () => {
    const photos = ['Cracked tile', null].map((caption) => buildPhoto({ annotation: { caption } }));

    const { undoMutations } = buildAnnotationEdit(photos, 'caption', 'Bathroom');

    expect(undoMutations.map(({ fields }) => fields)).toEqual([{ caption: 'Cracked tile' }, { caption: null }]);
  });
});

describe('buildMove', () => {
  it('reverts to annotation.projectId, not capture.projectId', () => {
    const photo = buildPhoto({ capture: { projectId: 'capture-project' }, annotation: { projectId: 'source' } });

    const { undoMutations } = buildMove([photo], 'destination');

    expect(undoMutations).toEqual([{ type: 'photo.move', recordId: photo.id, fields: { projectId: 'source' } }]);
  });
});

describe('buildDeletion', () => {
  it('reverts with photo.restore', () => {
    const photo = buildPhoto();

    expect(buildDeletion([photo]).undoMutations).toEqual([{ type: 'photo.restore', recordId: photo.id, fields: {} }]);
  });
});
