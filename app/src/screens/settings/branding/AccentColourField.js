import { colord } from 'colord';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '../../../components/Icon.js';
import SectionLabel from '../../../components/SectionLabel.js';
import { ACCENT_SWATCHES, LAYOUT } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useTheme } from '../../../hooks/useTheme.js';
import ColourSheet from './ColourSheet.js';

// Seven 44-point targets. On a narrower column the row extends into the gutters, and its circles shrink to stay clear.
const ROW_MIN_WIDTH = 308;
// A darker swatch needs a stronger outline to show on the dark page.
const MIN_VISIBLE_BRIGHTNESS = 0.15;

function Swatch({ colour, icon, ...pressableProps }) {
  const isCompact = useLayout().width < ROW_MIN_WIDTH + 2 * LAYOUT.gutter;
  const isNearBlack = colord(colour).brightness() < MIN_VISIBLE_BRIGHTNESS;
  return (
    <Pressable className={`h-11 w-11 active:opacity-70 ${isCompact ? 'p-1.5' : 'p-0.5'}`} {...pressableProps}>
      <View
        className={`flex-1 items-center justify-center rounded-full border ${isNearBlack ? 'border-muted' : 'border-border'}`}
        style={{ backgroundColor: colour }}
      >
        {icon && <Icon name={icon} tone={colord(colour).isDark() ? 'white' : 'on-accent'} />}
      </View>
    </Pressable>
  );
}

export default function AccentColourField({ control }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { value, onChange } = useController({ control, name: 'accentColour' }).field;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isCustom = !Object.values(ACCENT_SWATCHES).includes(value);

  return (
    <View>
      <SectionLabel className="mb-2">{t('branding.accentColour')}</SectionLabel>
      <View className="w-full flex-row justify-between self-center" style={{ minWidth: ROW_MIN_WIDTH }}>
        {Object.entries(ACCENT_SWATCHES).map(([name, colour]) => (
          <Swatch
            key={name}
            role="radio"
            aria-label={t(`branding.colours.${name}`)}
            aria-checked={colour === value}
            colour={colour}
            icon={colour === value ? 'checkmark' : null}
            onPress={() => onChange(colour)}
          />
        ))}

        <Swatch
          role="button"
          aria-label={t('branding.customColour')}
          aria-selected={isCustom}
          colour={isCustom ? value : colours.fill}
          icon="eyedrop-outline"
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      {isSheetVisible && (
        <ColourSheet initialColour={value} onSelect={onChange} onClose={() => setIsSheetVisible(false)} />
      )}
    </View>
  );
}
