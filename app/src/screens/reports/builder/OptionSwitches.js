import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SwitchRow from '../../../components/SwitchRow.js';

export default function OptionSwitches({ options, pairCount, onChange }) {
  const { t } = useTranslation();

  function getSwitchProps(name) {
    return {
      label: t(`reports.builder.${name}`),
      value: options[name],
      onValueChange: (value) => onChange({ [name]: value }),
    };
  }

  return (
    <View className="-my-1 gap-0.5">
      <SwitchRow {...getSwitchProps('showTimestamps')} />
      <SwitchRow {...getSwitchProps('showLocation')} />
      <SwitchRow
        {...getSwitchProps('showEvidenceRecord')}
        description={t('reports.builder.evidenceRecordDescription')}
      />
      {pairCount > 0 && (
        <SwitchRow
          {...getSwitchProps('showPairs')}
          description={t('reports.builder.pairCount', { count: pairCount })}
        />
      )}
    </View>
  );
}
