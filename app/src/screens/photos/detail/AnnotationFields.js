import { STAGES } from '@workmark/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Chip from '../../../components/Chip.js';
import CaptionField from '../../../components/photos/CaptionField.js';
import SwitchRow from '../../../components/SwitchRow.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useToast } from '../../../hooks/useToast.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';

// Below this width a single row ends on a whole chip, with no sign that it scrolls.
const MIN_SCROLLING_WIDTH = 360;

/** Wraps on a tablet or a narrow phone. Otherwise it is one row that opens scrolled to the selected stage. */
function StageChips({ stage, onStageChange }) {
  const { t } = useTranslation();
  const { isTablet, width } = useLayout();
  const isNarrow = width < MIN_SCROLLING_WIDTH;
  const scrollRef = useRef(null);

  function centreChip({ nativeEvent: { layout } }) {
    scrollRef.current?.scrollTo({ x: Math.max(layout.x + (layout.width - width) / 2, 0), animated: false });
  }

  const chips = STAGES.map((option) => (
    <Chip
      key={option}
      role="radio"
      label={t(`common.stages.${option}`)}
      isSelected={option === stage}
      isStretched={isNarrow}
      onPress={() => onStageChange(option)}
      onLayout={option === stage ? centreChip : undefined}
    />
  ));
  return (
    <View role="radiogroup" aria-label={t('photos.stage')} className="-mx-gutter">
      {isTablet || isNarrow ? (
        <View className="flex-row flex-wrap gap-x-2 px-gutter">{chips}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-gutter"
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

/** `captions` is a result of `useCaptionDrafts`. */
export default function AnnotationFields({ photo, captions }) {
  const { t } = useTranslation();
  const { store } = useWorkspaceServices();
  const { showError } = useToast();

  function updateAnnotation(fields) {
    store.commit([{ type: 'annotation.update', recordId: photo.id, fields }]).catch(showError);
  }

  return (
    <View className="gap-2">
      <StageChips stage={photo.annotation.stage} onStageChange={(stage) => updateAnnotation({ stage })} />
      <CaptionField photo={photo} drafts={captions.drafts} onBlur={captions.saveCaptions} />
      <SwitchRow
        label={t('photos.includeInReport')}
        value={photo.annotation.includeInReport}
        onValueChange={(includeInReport) => updateAnnotation({ includeInReport })}
      />
    </View>
  );
}
