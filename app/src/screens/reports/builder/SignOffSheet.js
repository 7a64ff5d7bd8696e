import { signerSchema } from '@workmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import FieldError from '../../../components/FieldError.js';
import FormField from '../../../components/FormField.js';
import Sheet from '../../../components/Sheet.js';
import { useAppForm } from '../../../hooks/useAppForm.js';
import { useCloseSheet } from '../../../hooks/useCloseSheet.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { findSignatureError } from '../../../reports/signature.js';
import SignaturePad from './SignaturePad.js';

function Footer({ onClear, onSubmit }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <View className="flex-row gap-2.5">
      <Button variant="secondary" label={t('common.clear')} onPress={onClear} className="grow" />
      <Button label={t('reports.signOff.save')} onPress={() => onSubmit(closeSheet)} className="shrink grow" />
    </View>
  );
}

export default function SignOffSheet({ isVisible, onSign, onClose }) {
  const { t } = useTranslation();
  const { reports } = useWorkspaceServices();
  const { control, formState, handleSubmit } = useAppForm({ schema: signerSchema, defaultValues: { name: '' } });
  const [strokes, setStrokes] = useState([]);
  const signatureError = findSignatureError(strokes);
  const errorMessage = formState.isSubmitted && signatureError ? t(`reports.signOff.errors.${signatureError}`) : null;

  function submitSignOff(closeSheet) {
    return handleSubmit(({ name }) => {
      if (!signatureError) closeSheet(() => onSign(reports.createSignOff({ name, strokes })));
    })();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('reports.signOff.title')}
      footer={<Footer onClear={() => setStrokes([])} onSubmit={submitSignOff} />}
      onClose={onClose}
    >
      <View className="gap-3.5">
        <AppText variant="small" tone="secondary">
          {t('reports.signOff.explanation')}
        </AppText>
        <FormField
          control={control}
          name="name"
          label={t('reports.signOff.nameLabel')}
          icon="person-outline"
          placeholder={t('reports.signOff.namePlaceholder')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <View className="gap-1.5">
          <AppText variant="label" tone="muted" aria-hidden>
            {t('reports.signOff.signature')}
          </AppText>
          <SignaturePad
            strokes={strokes}
            hasError={errorMessage !== null}
            onAddStroke={(stroke) => setStrokes((current) => [...current, stroke])}
          />
          {/* The line is reserved, so that the pad does not move between two strokes when the error clears. */}
          <View className="-mb-1 min-h-[18px]">
            <FieldError message={errorMessage} />
          </View>
        </View>
      </View>
    </Sheet>
  );
}
