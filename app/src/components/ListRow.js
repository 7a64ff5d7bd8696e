import { View } from 'react-native';
import AppText from './AppText.js';
import Card from './Card.js';
import Icon from './Icon.js';
import IconTile from './IconTile.js';

// Text without a space, such as an e-mail address, could only wrap in mid-word.
function getLineLimit(text, maxLineCount) {
  return /\s/.test(text) ? maxLineCount : 1;
}

/**
 * `left` stands in for the icon tile and `right` for the chevron.
 * `children` go under the subtitle, and `footer` across the card.
 */
export default function ListRow({
  title,
  subtitle,
  subtitleTone = 'secondary',
  icon,
  left,
  right,
  isDestructive = false,
  onPress,
  className = '',
  children,
  footer,
  ...cardProps
}) {
  const label = [title, subtitle].filter(Boolean).join(', ');
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={onPress ? label : undefined}
      className={`min-h-[70px] justify-center gap-3 p-3 ${className}`}
      {...cardProps}
    >
      <View className="flex-row items-center gap-3">
        {icon ? <IconTile icon={icon} isDestructive={isDestructive} /> : left}
        <View className="flex-1 gap-px">
          <AppText
            variant="rowTitle"
            tone={isDestructive ? 'danger-ink' : 'ink'}
            numberOfLines={getLineLimit(title, 2)}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="meta" tone={subtitleTone} numberOfLines={getLineLimit(subtitle, 3)}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {right ?? (onPress && <Icon name="chevron-forward" size={18} />)}
      </View>
      {footer}
    </Card>
  );
}
