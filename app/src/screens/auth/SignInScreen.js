import { emailSchema } from '@workmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import FormField from '../../components/FormField.js';
import Screen from '../../components/Screen.js';
import ScrollColumn from '../../components/ScrollColumn.js';
import { EMAIL_INPUT_PROPS } from '../../constants/inputProps.js';
import { useAppForm } from '../../hooks/useAppForm.js';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useSession } from '../../hooks/useSession.js';
import { getErrorMessage } from '../../i18n/getErrorMessage.js';
import SignInIllustration from './SignInIllustration.js';
import Wordmark from './Wordmark.js';

// The tagline and introduction, which are measured because they grow with the text size setting.
const DEFAULT_TEXT_HEIGHT = 138;
// The rest of the screen with its illustration. With less room, the illustration would push the button out of view.
const ILLUSTRATED_LAYOUT_HEIGHT = 640;

const signInSchema = z.object({ email: emailSchema });

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const expiredEmail = useSession((state) => state.expiredEmail);
  const { height, isTablet } = useLayout();
  const [textHeight, setTextHeight] = useState(DEFAULT_TEXT_HEIGHT);
  const hasIllustration = !expiredEmail && height >= ILLUSTRATED_LAYOUT_HEIGHT + textHeight;
  const { control, formState, handleSubmit, setError } = useAppForm({
    schema: signInSchema,
    defaultValues: { email: expiredEmail ?? '' },
  });

  const handleSendCode = handleSubmit(async ({ email }) => {
    try {
      await session.requestCode(email);
      navigation.navigate('SignInCode', { email });
    } catch (error) {
      setError('email', { message: getErrorMessage(error) });
    }
  });

  return (
    <Screen>
      <ScrollColumn className={isTablet ? 'justify-center' : ''}>
        <View className="w-full max-w-[420px] gap-4 self-center px-1.5 pt-4">
          <Wordmark />
          {expiredEmail && (
            <Banner
              icon="time-outline"
              title={t('auth.expiredTitle')}
              message={t('auth.expiredMessage')}
              className="my-3"
            />
          )}
          {hasIllustration && <SignInIllustration />}
          <View className="gap-4 pt-2" onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}>
            <AppText role="heading" variant="largeTitle">
              {t('auth.tagline')}
            </AppText>
            <AppText tone="secondary">{t('auth.introduction')}</AppText>
          </View>
          <FormField
            control={control}
            name="email"
            label={t('auth.email')}
            placeholder={t('auth.emailPlaceholder')}
            enterKeyHint="send"
            onSubmitEditing={handleSendCode}
            {...EMAIL_INPUT_PROPS}
          />
          <Button label={t('auth.sendCode')} isLoading={formState.isSubmitting} onPress={handleSendCode} />
          {!expiredEmail && (
            <AppText variant="meta" tone="secondary" className="text-center">
              {t('auth.newHere')}
            </AppText>
          )}
        </View>
      </ScrollColumn>
    </Screen>
  );
}
