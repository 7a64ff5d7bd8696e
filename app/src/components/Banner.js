import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

/** `tone` is as for Badge. `action` is `{ label, onPress }`. `onDismiss` adds a close button. */
export default function Banner({
  title,
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  action,
  onDismiss,
  className = '',
}) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  useAnnouncement(tone === 'danger' ? title : null);
  return (
    <View
      role="alert"
      className={`flex-row items-center gap-3 rounded-card p-4 ${className}`}
      style={{ backgroundColor: colours[`${tone}-tint`] }}
    >
      <Icon name={icon} size={title ? 28 : 22} tone={`${tone}-ink`} />
      <View className="flex-1 gap-0.5">
        {Boolean(title) && <AppText variant="cardTitle">{title}</AppText>}
        {Boolean(message) && (
          <AppText variant="meta" tone={title ? 'secondary' : 'ink'}>
            {message}
          </AppText>
        )}
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={action.onPress}
            className="-mb-3 -mt-1 min-h-11 min-w-11 justify-center self-start active:opacity-60"
          >
            <AppText variant="rowTitle" tone={tone === 'neutral' ? 'link' : `${tone}-ink`}>
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.dismiss')}
          onPress={onDismiss}
          className="-m-3 -ml-2 self-start"
        />
      )}
    </View>
  );
}
