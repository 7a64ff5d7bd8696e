import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ROOT_ROUTE_NAME, TABS } from '../constants/tabs.js';
import { LAYOUT, SHADOWS } from '../constants/theme.js';
import { useBottomOffsets } from '../hooks/useBottomOffsets.js';
import AppText from './AppText.js';
import BottomFade from './BottomFade.js';
import Icon from './Icon.js';
import { useToastClearance } from './useToastClearance.js';

/** Floats at the bottom of its parent. The root route stays mounted under the other two, so Back returns to it. */
export default function NavigationPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentRouteName = useRoute().name;
  const { aboveHomeBar, abovePill } = useBottomOffsets();
  const handleLayout = useToastClearance({ bottomOffset: aboveHomeBar });

  function openTab(routeName) {
    if (routeName === currentRouteName) return;
    if (routeName === ROOT_ROUTE_NAME) navigation.popTo(routeName);
    else if (currentRouteName === ROOT_ROUTE_NAME) navigation.navigate(routeName);
    else navigation.replace(routeName);
  }

  return (
    <>
      <BottomFade height={abovePill} />
      <View
        role="tablist"
        onLayout={handleLayout}
        className="absolute left-3 right-3 flex-row rounded-full border border-border bg-card p-1"
        style={[SHADOWS.floating, { bottom: aboveHomeBar, height: LAYOUT.navigationPillHeight }]}
      >
        {TABS.map(({ routeName, icon }) => {
          const isSelected = routeName === currentRouteName;
          const tone = isSelected ? 'ink' : 'secondary';
          const label = t(`common.tabs.${routeName}`);
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => openTab(routeName)}
              className={`flex-1 items-center justify-center rounded-full active:opacity-60 ${isSelected ? 'bg-tile' : 'bg-card'}`}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={21} tone={tone} />
              <AppText variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}
