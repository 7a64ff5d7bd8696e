import { Image } from 'expo-image';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { SHADOWS } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { getAccentColours } from '../../../reports/accentColours.js';
import { listCompanyDetails } from '../../../reports/layOutCover.js';

const LOGO_HEIGHT = 36;
const LOGO_MAX_WIDTH = 68;
const DETAILS_MAX_WIDTH = 146;
// The sizes here suit content this wide, and scale down when the window, less the padding around it, is narrower.
const CONTENT_WIDTH = 294;
const TOTAL_HORIZONTAL_PADDING = 96;

// The sample is a scale drawing of the PDF: it uses the system font, as the PDF does, and ignores the text size setting.
function PaperText(textProps) {
  return <Text allowFontScaling={false} numberOfLines={2} {...textProps} />;
}

function SampleLogo({ uri, scale }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <Image
      source={{ uri }}
      alt={t('branding.logo')}
      contentFit="contain"
      cachePolicy="memory"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ height: LOGO_HEIGHT * scale, width: Math.min(LOGO_HEIGHT * aspectRatio, LOGO_MAX_WIDTH) * scale }}
    />
  );
}

/** The top of a report's first page, drawn from the current values of the form's `control`. */
export default function SampleHeader({ control, companyName, logoUri }) {
  const { t } = useTranslation();
  const branding = useWatch({ control });
  const scale = Math.min((useLayout().width - TOTAL_HORIZONTAL_PADDING) / CONTENT_WIDTH, 1);

  return (
    <View
      role="figure"
      aria-label={t('branding.sampleLabel')}
      className="overflow-hidden rounded-card bg-fill px-4 pt-4"
    >
      <View className="gap-2.5 rounded-t-md bg-paper p-3.5" style={SHADOWS.card}>
        <View className="min-h-9 flex-row items-center gap-2">
          {logoUri && <SampleLogo uri={logoUri} scale={scale} />}
          <PaperText className="flex-1 text-paper-ink" style={{ fontSize: 13 * scale, fontWeight: 'bold' }}>
            {companyName}
          </PaperText>
          <View style={{ maxWidth: DETAILS_MAX_WIDTH * scale }}>
            {listCompanyDetails(branding).map((line, index) => (
              <PaperText
                key={index}
                className="text-right text-paper-secondary"
                style={{ fontSize: 8 * scale, lineHeight: 11 * scale }}
              >
                {line}
              </PaperText>
            ))}
          </View>
        </View>
        <View className="h-[3px]" style={{ backgroundColor: getAccentColours(branding.accentColour).rule }} />
        <PaperText className="text-paper-ink" style={{ fontSize: 17 * scale, fontWeight: 'bold' }}>
          {t('branding.sampleTitle')}
        </PaperText>
      </View>
    </View>
  );
}
