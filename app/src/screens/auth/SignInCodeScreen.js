import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import FieldError from '../../components/FieldError.js';
import FormIntroduction from '../../components/FormIntroduction.js';
import FormScreen from '../../components/FormScreen.js';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useToast } from '../../hooks/useToast.js';
import { getErrorMessage } from '../../i18n/getErrorMessage.js';
import { getErrorCode } from '../../services/errors.js';
import CodeInput from './CodeInput.js';
import { CODE_LENGTH } from './signInCode.js';

const REJECTED_CODE_ERRORS = ['code_invalid', 'code_expired', 'code_voided'];

export default function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { showToast } = useToast();
  const verification = useAsyncAction();
  const resend = useAsyncAction();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  async function verifyCode(fullCode) {
    try {
      await session.verifyCode(email, fullCode);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      if (REJECTED_CODE_ERRORS.includes(getErrorCode(error))) setCode('');
    }
  }

  function handleCodeChange(nextCode) {
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH) verification.runAction(() => verifyCode(nextCode));
  }

  function handleSubmit() {
    if (code.length === CODE_LENGTH) verification.runAction(() => verifyCode(code));
    else setErrorMessage(t('errors.format.signInCode'));
  }

  async function resendCode() {
    await session.requestCode(email);
    handleCodeChange('');
    showToast({ message: t('auth.code.resent') });
  }

  return (
    <FormScreen submitLabel={t('auth.code.submit')} isSubmitting={verification.isRunning} onSubmit={handleSubmit}>
      <View className="mb-1">
        <FormIntroduction icon="mail-open-outline" title={t('auth.code.title')} message={t('auth.code.sentTo')} />
        <AppText variant="rowTitle">{email}</AppText>
      </View>
      <CodeInput code={code} hasError={errorMessage !== null} onChange={handleCodeChange} />
      <FieldError message={errorMessage} />
      <View className="items-start">
        <AppText variant="meta" tone="secondary">
          {t('auth.code.help')}
        </AppText>
        <Button
          variant="link"
          label={t('auth.code.resend')}
          isLoading={resend.isRunning}
          onPress={() => resend.runAction(resendCode)}
        />
      </View>
    </FormScreen>
  );
}
