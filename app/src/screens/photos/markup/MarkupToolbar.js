import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Icon from '../../../components/Icon.js';
import IconButton from '../../../components/IconButton.js';
import { useToastClearance } from '../../../components/useToastClearance.js';
import { useBottomOffsets } from '../../../hooks/useBottomOffsets.js';
import { MARKUP_COLOURS } from '../../../markup/shapes.js';

const TOOL_ICONS = { arrow: 'arrow-forward', ellipse: 'ellipse-outline', freehand: 'brush-outline', text: 'text' };

function ColourSwatch({ label, colour, isSelected, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full border-[3px] active:opacity-70 ${isSelected ? 'border-white' : 'border-page'}`}
    >
      <View className="h-[30px] w-[30px] rounded-full" style={{ backgroundColor: colour }} />
    </Pressable>
  );
}

function ToolTile({ label, icon, isSelected, onPress }) {
  const tone = isSelected ? 'on-accent' : 'ink';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-[54px] flex-1 items-center justify-center gap-0.5 rounded-input active:opacity-70 ${isSelected ? 'bg-white' : 'bg-fill'}`}
    >
      <Icon name={icon} tone={tone} />
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Pressable>
  );
}

/** `editor` is a result of `useMarkupEditor`. */
export default function MarkupToolbar({ editor, tool, onToolChange, colour, onColourChange, isSaving, onSave }) {
  const { t } = useTranslation();
  const { aboveHomeBar } = useBottomOffsets();
  const handleLayout = useToastClearance();
  return (
    <View
      className="w-full max-w-form gap-3 self-center px-gutter pt-3"
      style={{ paddingBottom: aboveHomeBar }}
      onLayout={handleLayout}
    >
      <View role="radiogroup" aria-label={t('markup.colourGroup')} className="flex-row justify-center gap-3">
        {Object.entries(MARKUP_COLOURS).map(([name, value]) => (
          <ColourSwatch
            key={name}
            label={t(`markup.colours.${name}`)}
            colour={value}
            isSelected={value === colour}
            onPress={() => onColourChange(value)}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('markup.toolGroup')} className="flex-row gap-2">
        {Object.entries(TOOL_ICONS).map(([name, icon]) => (
          <ToolTile
            key={name}
            label={t(`markup.tools.${name}`)}
            icon={icon}
            isSelected={name === tool}
            onPress={() => onToolChange(name)}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="arrow-undo"
          label={t('common.undo')}
          isDisabled={!editor.canUndo}
          onPress={editor.undoChange}
        />
        <IconButton
          icon="arrow-redo"
          label={t('markup.redo')}
          isDisabled={!editor.canRedo}
          onPress={editor.redoChange}
        />
        <Button label={t('common.save')} isLoading={isSaving} onPress={onSave} className="ml-1 flex-1" />
      </View>
    </View>
  );
}
