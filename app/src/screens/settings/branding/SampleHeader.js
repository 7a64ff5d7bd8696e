import { Image } from 'expo-image';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { SHADOWS } from '../../../constants/theme.js';
import { getAccentColours } from '../../../reports/accentColours.js';
import { listCompanyDetails } from '../../../reports/layOutCover.js';

const LOGO_HEIGHT = 36;
const LOGO_MAX_WIDTH = 76;

// The sample is a scale drawing of the PDF: it uses the system font, as the PDF does, and ignores the text size setting.
function PaperText(textProps) {
  return <Text allowFontScaling={false} numberOfLines={2} {...textProps} />;
}

function SampleLogo({ uri }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <Image
      source={{ uri }}
      alt={t('branding.logo')}
      contentFit="contain"
      cachePolicy="memory"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ height: LOGO_HEIGHT, width: Math.min(LOGO_HEIGHT * aspectRatio, LOGO_MAX_WIDTH) }}
    />
  );
}

/** The top of a report's first page, drawn from the current values of the form's `control`. */
export default function SampleHeader({ control, companyName, logoUri }) {
  const { t } = useTranslation();
  const branding = useWatch({ control });

  return (
    <View
      role="figure"
      aria-label={t('branding.sampleLabel')}
      className="overflow-hidden rounded-card bg-fill px-4 pt-4"
    >
      <View className="gap-2.5 rounded-t-md bg-paper p-3.5" style={SHADOWS.card}>
        <View className="min-h-9 flex-row flex-wrap content-center items-center justify-end gap-2">
          {logoUri && <SampleLogo uri={logoUri} />}
          <PaperText className="min-w-[76px] grow basis-0 text-[13px] text-paper-ink" style={{ fontWeight: 'bold' }}>
            {companyName}
          </PaperText>
          <View className="max-w-[150px]">
            {listCompanyDetails(branding).map((line, index) => (
              <PaperText key={index} className="text-right text-[8px] leading-[11px] text-paper-secondary">
                {line}
              </PaperText>
            ))}
          </View>
        </View>
        <View className="h-[3px]" style={{ backgroundColor: getAccentColours(branding.accentColour).rule }} />
        <PaperText className="text-[17px] text-paper-ink" style={{ fontWeight: 'bold' }}>
          {t('branding.sampleTitle')}
        </PaperText>
      </View>
    </View>
  );
}
