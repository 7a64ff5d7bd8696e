import { View } from 'react-native';
import { getInitials } from '../utils/format.js';
import AppText from './AppText.js';

/** Initials in a circle: grey in rows, or larger and yellow with `isProminent`. */
export default function Avatar({ name, isProminent = false }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isProminent ? 'h-[52px] w-[52px] bg-accent' : 'h-11 w-11 bg-tile'}`}
    >
      <AppText
        variant={isProminent ? 'header' : 'rowTitle'}
        tone={isProminent ? 'on-accent' : 'ink'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
