import { useTranslation } from 'react-i18next';
import { useToast } from '../../../hooks/useToast.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { buildPairMutation, buildUnpairMutation } from './pairing.js';

/** Returns `unpairPhotos(pairs)`, which offers Undo in a toast. */
export function useUnpair() {
  const { t } = useTranslation();
  const { store } = useWorkspaceServices();
  const { showToast } = useToast();

  return async function unpairPhotos(pairs) {
    await store.commit(pairs.map(buildUnpairMutation));
    showToast({
      message: t('photos.pairs.unpaired'),
      action: { label: t('common.undo'), onPress: () => store.commit(pairs.map(buildPairMutation)) },
    });
  };
}
