import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import OverlayLabel from '../../components/photos/OverlayLabel.js';
import { useToastClearance } from '../../components/useToastClearance.js';
import { useActor } from '../../hooks/useActor.js';
import { useBottomOffsets } from '../../hooks/useBottomOffsets.js';
import { useCaptionDrafts } from '../../hooks/useCaptionDrafts.js';
import { useLayout } from '../../hooks/useLayout.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useRecords } from '../../hooks/useRecords.js';
import { joinDetails } from '../../utils/format.js';
import BeforeOverlay from './BeforeOverlay.js';
import CameraControls from './CameraControls.js';
import CameraHeader from './CameraHeader.js';
import { filterShotsByTapTime, getInitialStage, listOwnShots } from './cameraPhotos.js';
import FailureNotices from './notices/FailureNotices.js';
import LocationNotice from './notices/LocationNotice.js';
import PairNotice from './notices/PairNotice.js';
import ShotCaptionSheet from './ShotCaptionSheet.js';
import ShotStrip from './ShotStrip.js';
import StageSelector from './StageSelector.js';
import { useCameraSession } from './useCameraSession.js';
import { useCaptureLocation } from './useCaptureLocation.js';
import Viewfinder from './Viewfinder.js';

const styles = StyleSheet.create({ notices: { pointerEvents: 'box-none' } });

/** Rotation changes only styles here, because remounting the camera would reject the shot in progress. */
export default function CaptureView({ projectId, beforePhotoId, photos }) {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { isLandscape } = useLayout();
  const { aboveHomeBar } = useBottomOffsets();
  const handleControlsLayout = useToastClearance({ bottomOffset: aboveHomeBar, isEnabled: !isLandscape });
  const { userId } = useActor();
  const project = useRecords((state) => state.projects.get(projectId));
  const captureLocation = useCaptureLocation();
  const captions = useCaptionDrafts();
  const session = useCameraSession({ projectId, beforePhotoId, captions });
  const viewfinderRef = useRef(null);

  const ownShots = useMemo(() => listOwnShots(photos, userId), [photos, userId]);
  const shots = useMemo(() => filterShotsByTapTime(ownShots, session.tapTimesMs), [ownShots, session.tapTimesMs]);
  const overlayPhoto = photos.find((photo) => photo.id === session.nextBeforePhotoId);
  const pairedShot = beforePhotoId && shots.find(({ annotation }) => annotation.beforePhotoId === beforePhotoId);

  const [stage, setStage] = useState(() => (beforePhotoId ? 'after' : getInitialStage(ownShots)));
  const [flash, setFlash] = useState('off');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [cameraStatus, setCameraStatus] = useState('starting');
  const [captionPhoto, setCaptionPhoto] = useState(null);

  function handleShutterPress() {
    haptics.triggerImpact();
    session.enqueueShot({
      takePicture: () => viewfinderRef.current.takePicture(),
      stage,
      location: captureLocation.location,
    });
  }

  function handleCaptionClose() {
    setCaptionPhoto(null);
    captions.saveCaptions();
  }

  return (
    <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`} style={{ paddingBottom: aboveHomeBar }}>
      <CameraHeader
        project={project}
        flash={flash}
        onFlashChange={setFlash}
        isTorchOn={isTorchOn}
        onTorchChange={setIsTorchOn}
      />
      <Viewfinder
        ref={viewfinderRef}
        flash={flash}
        isTorchOn={isTorchOn}
        status={cameraStatus}
        onStatusChange={setCameraStatus}
      >
        {overlayPhoto ? (
          <BeforeOverlay photo={overlayPhoto} />
        ) : (
          <ShotStrip shots={shots} pendingCount={session.pendingCount} onShotPress={setCaptionPhoto} />
        )}
        <View className="absolute left-3 right-3 top-3 items-start gap-2" style={styles.notices}>
          {isLandscape && project && (
            <OverlayLabel icon="briefcase" label={joinDetails([project.reference, project.title])} />
          )}
          <LocationNotice {...captureLocation} />
          {pairedShot && <PairNotice afterPhoto={pairedShot} onUnpaired={session.pairNextShot} />}
          <FailureNotices session={session} />
        </View>
      </Viewfinder>
      <View className={isLandscape ? 'flex-row' : 'flex-col'} onLayout={handleControlsLayout}>
        <StageSelector stage={stage} onStageChange={setStage} />
        <CameraControls
          isShutterEnabled={cameraStatus === 'ready' && !session.isClosing}
          isCaptionEnabled={shots.length > 0 && session.pendingCount === 0}
          isClosing={session.isClosing}
          onShutterPress={handleShutterPress}
          onCaptionPress={() => setCaptionPhoto(shots[0])}
          onDonePress={() => navigation.goBack()}
        />
      </View>
      {captionPhoto && <ShotCaptionSheet photo={captionPhoto} drafts={captions.drafts} onClose={handleCaptionClose} />}
    </View>
  );
}
