import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import SelectionMark from '../../../components/SelectionMark.js';

const LAYOUTS = ['two', 'four'];

function LayoutCard({ layout, isSelected, onPress }) {
  const { t } = useTranslation();
  const label = t(`reports.builder.layouts.${layout}`);
  const selectionClasses = isSelected
    ? 'border-2 border-accent bg-accent-tint p-[11px]'
    : 'border border-border bg-card p-3';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`grow basis-2/5 flex-row items-center gap-3 rounded-card active:opacity-70 ${selectionClasses}`}
    >
      <View className="h-[54px] w-10 gap-[3px] rounded-[5px] border border-muted bg-card p-1">
        <WireframeRow layout={layout} />
        <WireframeRow layout={layout} />
      </View>
      <AppText variant="rowTitle" className="flex-1">
        {label}
      </AppText>
      {isSelected && (
        <View className="absolute -right-2 -top-2">
          <SelectionMark isSelected />
        </View>
      )}
    </Pressable>
  );
}

function WireframeRow({ layout }) {
  return (
    <View className="flex-1 flex-row gap-[3px] opacity-40">
      <View className="flex-1 rounded-sm bg-muted" />
      {layout === 'four' && <View className="flex-1 rounded-sm bg-muted" />}
    </View>
  );
}

export default function LayoutPicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('reports.builder.layoutLabel')} className="flex-row gap-3">
      {LAYOUTS.map((layout) => (
        <LayoutCard key={layout} layout={layout} isSelected={layout === value} onPress={() => onChange(layout)} />
      ))}
    </View>
  );
}
