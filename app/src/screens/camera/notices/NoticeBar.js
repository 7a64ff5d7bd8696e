import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Icon from '../../../components/Icon.js';

/** A one-line banner that leaves most of the viewfinder visible. `action` holds the props of a Button. */
export default function NoticeBar({ icon, iconTone, message, action }) {
  return (
    <View role="alert" className="min-h-11 w-full max-w-form flex-row items-center gap-2 rounded-tile bg-card px-3">
      <Icon name={icon} size={18} tone={iconTone} />
      <AppText variant="metaStrong" className="flex-1 py-2">
        {message}
      </AppText>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}
