import { useNavigation } from '@react-navigation/native';
import { LIMITS, listPhotoPairs, reportTextSchema } from '@workmark/domain';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormField from '../../../components/FormField.js';
import FormScreen from '../../../components/FormScreen.js';
import { useAppForm } from '../../../hooks/useAppForm.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useSyncState } from '../../../hooks/useSyncState.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { filterSelectedPhotos, getInitialReportOptions } from '../../../services/reports/reportSelectors.js';
import { formatEstimate, getSelectionError } from './builderMessages.js';
import LayoutPicker from './LayoutPicker.js';
import OptionSwitches from './OptionSwitches.js';
import PhotoPickerSheet from './PhotoPickerSheet.js';
import QualityRow from './QualityRow.js';
import ReportRunView from './ReportRunView.js';
import ReportWarnings from './ReportWarnings.js';
import SelectedPhotosCard from './SelectedPhotosCard.js';
import SignOffRow from './SignOffRow.js';
import { useReportEstimate } from './useReportEstimate.js';
import { useReportRun } from './useReportRun.js';

export default function ReportForm({ projectId, photos }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, sync } = useWorkspaceServices();
  const connection = useSyncState((state) => state.connection);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const [choices, setChoices] = useState(() => getInitialReportOptions(store.state.getState(), projectId));
  const updateChoices = (changes) => setChoices((current) => ({ ...current, ...changes }));
  const { control, formState, handleSubmit } = useAppForm({
    schema: reportTextSchema,
    defaultValues: { title: choices.title, summary: choices.summary },
  });
  const options = { ...choices, ...useWatch({ control }) };

  const selectedPhotos = useMemo(
    () => filterSelectedPhotos(photos, choices.photoSelection),
    [photos, choices.photoSelection],
  );
  const selectionError = getSelectionError(selectedPhotos.length);
  const estimate = useReportEstimate({
    projectId,
    photos: selectedPhotos,
    options,
    isEnabled: !selectionError && !isPickerVisible,
  });

  const hasChosenPhotos = Object.keys(choices.photoSelection).length > 0;
  const { allowLeave } = useDiscardGuard(formState.isDirty || hasChosenPhotos || choices.signOff !== null);
  const { run, startRun, continueRun, cancelRun } = useReportRun(projectId, (reportId) => {
    allowLeave();
    navigation.replace('ReportPreview', { reportId });
  });

  useEffect(() => {
    sync.syncNow();
  }, [sync]);

  const handleGenerate = handleSubmit(async () => {
    if (selectionError) setIsPickerVisible(true);
    else await startRun(options, { isSyncWarningShown: connection !== 'online' });
  });

  if (run) return <ReportRunView run={run} onContinue={continueRun} onRetry={handleGenerate} onCancel={cancelRun} />;
  return (
    <FormScreen
      title={t('reports.builder.title')}
      note={selectionError ? null : formatEstimate(estimate)}
      submitLabel={t('reports.builder.generate')}
      submitIcon="document-text"
      onSubmit={handleGenerate}
    >
      <ReportWarnings connection={connection} unavailableCount={estimate.unavailableCount} />
      <FormField
        control={control}
        name="title"
        label={t('reports.builder.titleLabel')}
        characterLimit={LIMITS.titleLength}
        enterKeyHint="done"
      />
      <SelectedPhotosCard
        photos={selectedPhotos}
        totalCount={photos.length}
        error={selectionError}
        onPress={() => setIsPickerVisible(true)}
      />
      <LayoutPicker value={choices.layout} onChange={(layout) => updateChoices({ layout })} />
      <OptionSwitches options={choices} pairCount={listPhotoPairs(selectedPhotos).length} onChange={updateChoices} />
      <FormField
        control={control}
        name="summary"
        label={t('reports.builder.summaryLabel')}
        placeholder={t('reports.builder.summaryPlaceholder')}
        characterLimit={LIMITS.longTextLength}
        multiline
      />
      <QualityRow value={choices.quality} onChange={(quality) => updateChoices({ quality })} />
      <SignOffRow signOff={choices.signOff} onChange={(signOff) => updateChoices({ signOff })} />
      {isPickerVisible && (
        <PhotoPickerSheet
          photos={photos}
          selectedPhotos={selectedPhotos}
          error={selectionError}
          onChange={(photoSelection) => updateChoices({ photoSelection })}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </FormScreen>
  );
}
