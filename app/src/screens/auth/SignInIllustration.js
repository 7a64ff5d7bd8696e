import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/Badge.js';
import Icon from '../../components/Icon.js';
import { SHADOWS } from '../../constants/theme.js';

function StageCard({ stage, icon, tintClass, className, rotation }) {
  const { t } = useTranslation();
  return (
    <View
      className={`items-start gap-2 rounded-card border border-border bg-card p-2 ${className}`}
      style={[SHADOWS.floating, { transform: [{ rotate: rotation }] }]}
    >
      <View className={`h-[130px] w-[132px] items-center justify-center rounded-thumbnail ${tintClass}`}>
        <Icon name={icon} size={60} tone={`${stage}-ink`} />
      </View>
      <Badge tone={stage} label={t(`common.stages.${stage}`)} />
    </View>
  );
}

export default function SignInIllustration() {
  return (
    <View aria-hidden className="flex-row items-start justify-center pb-6 pt-12">
      <StageCard
        stage="before"
        icon="construct-outline"
        tintClass="bg-before-tint"
        className="-mr-2.5"
        rotation="-7deg"
      />
      <StageCard
        stage="completed"
        icon="checkmark-done-outline"
        tintClass="bg-completed-tint"
        className="mt-6"
        rotation="6deg"
      />
    </View>
  );
}
