import { colord } from 'colord';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '../../../components/Icon.js';
import SectionLabel from '../../../components/SectionLabel.js';
import { ACCENT_SWATCHES } from '../../../constants/theme.js';
import { useTheme } from '../../../hooks/useTheme.js';
import ColourSheet from './ColourSheet.js';

function Swatch({ colour, icon, ...pressableProps }) {
  return (
    <Pressable className="h-11 w-11 p-0.5 active:opacity-70" {...pressableProps}>
      <View
        className="flex-1 items-center justify-center rounded-full border border-border"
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
      {/* Seven 44-point targets need 308 points, so on a narrow phone the row extends into the gutters. */}
      <View className="w-full min-w-[308px] flex-row justify-between self-center">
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
