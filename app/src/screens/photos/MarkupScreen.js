import { useNavigation } from '@react-navigation/native';
import { MARKUP_LIMITS } from '@workmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import DarkScreen from '../../components/photos/DarkScreen.js';
import MarkupOverlay from '../../components/photos/MarkupOverlay.js';
import OverlayLabel from '../../components/photos/OverlayLabel.js';
import PhotoFrame from '../../components/photos/PhotoFrame.js';
import PhotoImage from '../../components/photos/PhotoImage.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useLargePhotoUri } from '../../hooks/useLargePhotoUri.js';
import { useProjectPhotos } from '../../hooks/useProjectPhotos.js';
import { useToast } from '../../hooks/useToast.js';
import { useWorkspaceServices } from '../../hooks/useWorkspaceServices.js';
import { MARKUP_COLOURS } from '../../markup/shapes.js';
import MarkupCanvas from './markup/MarkupCanvas.js';
import MarkupTextSheet from './markup/MarkupTextSheet.js';
import MarkupToolbar from './markup/MarkupToolbar.js';
import { useMarkupEditor } from './markup/useMarkupEditor.js';
import PhotoFallback from './PhotoFallback.js';

function MarkupEditor({ photo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useWorkspaceServices();
  const { showToast } = useToast();
  const { runAction, isRunning } = useAsyncAction();
  const isImageReady = useLargePhotoUri(photo).status === 'ready';
  const editor = useMarkupEditor(photo.annotation.markup);
  const { allowLeave } = useDiscardGuard(editor.isDirty);
  const [tool, setTool] = useState('arrow');
  const [colour, setColour] = useState(MARKUP_COLOURS.red);
  const [textPoint, setTextPoint] = useState(null);
  const hasShapes = editor.shapes.length > 0;

  function handleTextPoint(point) {
    if (editor.checkTextCapacity()) setTextPoint(point);
  }

  async function saveMarkup() {
    if (editor.isDirty) {
      const markup = hasShapes ? editor.shapes : null;
      await store.commit([{ type: 'annotation.update', recordId: photo.id, fields: { markup } }]);
      showToast({ message: t('markup.saved') });
    }
    allowLeave();
    navigation.goBack();
  }

  return (
    <DarkScreen>
      <ScreenHeader
        title={t('markup.title')}
        subtitle={
          hasShapes
            ? t('markup.shapeCount', { count: editor.shapes.length, maximum: MARKUP_LIMITS.shapeCount })
            : t('markup.originalKept')
        }
        right={<Button variant="link" label={t('common.clear')} isDisabled={!hasShapes} onPress={editor.clearShapes} />}
      />
      <PhotoFrame photo={photo}>
        {(size) => (
          <View style={size}>
            <PhotoImage photo={photo} size="large" showMarkup={false} />
            {isImageReady && (
              <>
                <MarkupOverlay shapes={editor.shapes} imageSize={photo.capture} />
                <MarkupCanvas
                  size={size}
                  imageSize={photo.capture}
                  tool={tool}
                  colour={colour}
                  onStroke={editor.addShape}
                  onTextPoint={handleTextPoint}
                />
                <View className="pointer-events-none absolute left-3 right-3 top-3 items-center">
                  {!hasShapes && !editor.limitMessage && <OverlayLabel label={t(`markup.hints.${tool}`)} />}
                  {editor.limitMessage && <Banner message={editor.limitMessage} className="w-full" />}
                </View>
              </>
            )}
          </View>
        )}
      </PhotoFrame>
      <MarkupToolbar
        editor={editor}
        tool={tool}
        onToolChange={setTool}
        colour={colour}
        onColourChange={setColour}
        isSaving={isRunning}
        onSave={() => runAction(saveMarkup)}
      />
      <MarkupTextSheet
        isVisible={textPoint !== null}
        onSubmit={(text) => editor.addShape({ type: 'text', colour, points: [textPoint], text })}
        onClose={() => setTextPoint(null)}
      />
    </DarkScreen>
  );
}

export default function MarkupScreen({ route }) {
  const { t } = useTranslation();
  const { status, photos, deletedPhotos, reload } = useProjectPhotos(route.params.projectId);
  // A deletion by a colleague must not discard a drawing in progress; the photo can still be restored.
  const photo = [...photos, ...deletedPhotos].find(({ id }) => id === route.params.photoId);
  return photo ? (
    <MarkupEditor photo={photo} />
  ) : (
    <PhotoFallback title={t('markup.title')} status={status} onRetry={reload} />
  );
}
