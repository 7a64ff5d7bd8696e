import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button.js';
import FieldError from '../../../components/FieldError.js';
import IconButton from '../../../components/IconButton.js';
import IconTile from '../../../components/IconTile.js';
import ListRow from '../../../components/ListRow.js';

function LogoThumbnail({ uri }) {
  if (!uri) return <IconTile icon="image-outline" />;
  return (
    <View className="h-12 w-[72px] rounded-thumbnail border border-border bg-paper p-1">
      <Image source={{ uri }} contentFit="contain" cachePolicy="memory" style={{ flex: 1 }} alt="" />
    </View>
  );
}

/** `draft` is the result of `useLogoDraft`. */
export default function LogoField({ draft }) {
  const { t } = useTranslation();
  const hasLogo = Boolean(draft.uri);
  const buttons = (
    <View className="flex-row items-center">
      <Button
        variant="link"
        label={t(hasLogo ? 'common.change' : 'branding.add')}
        accessibilityLabel={t(hasLogo ? 'branding.changeLogo' : 'branding.addLogo')}
        isLoading={draft.isPreparing}
        onPress={draft.pickLogo}
      />
      {hasLogo && (
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('branding.removeLogo')}
          onPress={draft.removeLogo}
          className="-mr-2"
        />
      )}
    </View>
  );
  return (
    <View className="gap-1.5">
      <ListRow
        title={t('branding.logo')}
        subtitle={hasLogo ? null : t('branding.logoHint')}
        left={<LogoThumbnail uri={draft.uri} />}
        right={buttons}
      />
      <FieldError message={draft.errorMessage} />
    </View>
  );
}
