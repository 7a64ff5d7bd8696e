import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import BottomBar from '../../../components/BottomBar.js';
import Icon from '../../../components/Icon.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useUndoableCommit } from '../../../hooks/useUndoableCommit.js';
import CaptionSheet from './CaptionSheet.js';
import DeleteSheet from './DeleteSheet.js';
import InclusionSheet from './InclusionSheet.js';
import MoveSheet from './MoveSheet.js';
import StageSheet from './StageSheet.js';

const ACTIONS = [
  { name: 'stage', icon: 'flag-outline', tone: 'ink' },
  { name: 'caption', icon: 'chatbox-ellipses-outline', tone: 'ink' },
  { name: 'report', icon: 'document-text-outline', tone: 'ink' },
  { name: 'move', icon: 'folder-open-outline', tone: 'ink' },
  { name: 'delete', icon: 'trash-outline', tone: 'danger-ink' },
];

function ActionButton({ label, icon, tone, isDisabled, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-[54px] flex-1 items-center justify-center gap-0.5 rounded-tile active:bg-fill ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} tone={tone} />
      <AppText variant="caption" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Pressable>
  );
}

/** The bulk edits of the selected `photos`. Each is one commit. `onDone` follows a successful one. */
export default function SelectionActions({ projectId, photos, onDone }) {
  const { t } = useTranslation();
  const commitWithUndo = useUndoableCommit();
  const { runAction, isRunning } = useAsyncAction();
  const [openSheetName, setOpenSheetName] = useState(null);

  function applyEdit(edit, message) {
    runAction(async () => {
      await commitWithUndo(edit, message);
      onDone();
    });
  }

  const sheetProps = { photos, onApply: applyEdit, onClose: () => setOpenSheetName(null) };
  return (
    <>
      <BottomBar isNarrow>
        <View className="flex-1 flex-row">
          {ACTIONS.map(({ name, icon, tone }) => (
            <ActionButton
              key={name}
              label={t(`projects.selection.actions.${name}`)}
              icon={icon}
              tone={tone}
              isDisabled={photos.length === 0 || isRunning}
              onPress={() => setOpenSheetName(name)}
            />
          ))}
        </View>
      </BottomBar>
      {/* Always mounted, so that typed text survives a dismissal or a failed commit. */}
      <CaptionSheet isVisible={openSheetName === 'caption'} {...sheetProps} />
      {openSheetName === 'stage' && <StageSheet {...sheetProps} />}
      {openSheetName === 'report' && <InclusionSheet {...sheetProps} />}
      {openSheetName === 'move' && <MoveSheet projectId={projectId} {...sheetProps} />}
      {openSheetName === 'delete' && <DeleteSheet {...sheetProps} />}
    </>
  );
}
