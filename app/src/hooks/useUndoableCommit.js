import { useTranslation } from 'react-i18next';
import { useToast } from './useToast.js';
import { useWorkspaceServices } from './useWorkspaceServices.js';

/** Returns a function that commits `mutations`, then shows `message` in a toast whose Undo commits `undoMutations`. */
export function useUndoableCommit() {
  const { t } = useTranslation();
  const { store } = useWorkspaceServices();
  const { showToast } = useToast();

  return async function commitWithUndo({ mutations, undoMutations }, message) {
    await store.commit(mutations);
    showToast({ message, action: { label: t('common.undo'), onPress: () => store.commit(undoMutations) } });
  };
}
