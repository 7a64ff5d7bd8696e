import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useToast } from '../hooks/useToast.js';
import { getShareAnchor } from '../utils/getShareAnchor.js';
import BottomBar from './BottomBar.js';
import Button from './Button.js';

/** `onSave()` resolves to 'saved' or 'cancelled'. `onShare(anchor)` resolves when the share sheet closes. */
export default function SaveAndShareBar({ savedMessage, onSave, onShare }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { runAction } = useAsyncAction();

  async function saveFile() {
    if ((await onSave()) === 'saved') showToast({ message: savedMessage });
  }

  return (
    <BottomBar isNarrow>
      <Button
        variant="secondary"
        label={t('common.saveToDevice')}
        onPress={() => runAction(saveFile)}
        className="shrink grow !px-2"
      />
      <Button
        label={t('common.share')}
        icon="share-outline"
        onPress={(event) => runAction(() => onShare(getShareAnchor(event)))}
        className="shrink grow !px-2"
      />
    </BottomBar>
  );
}
