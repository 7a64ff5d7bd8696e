import { ScrollView, View } from 'react-native';

/** Scrolls sideways and has its own gutter. Inside a padded parent, pass `className="-mx-gutter"`. */
export default function ChipRow({ children, ...viewProps }) {
  return (
    <View {...viewProps}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center gap-1.5 px-gutter"
      >
        {children}
      </ScrollView>
    </View>
  );
}
