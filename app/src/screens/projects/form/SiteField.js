import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import AddressFields from '../../../components/records/AddressFields.js';
import SectionLabel from '../../../components/SectionLabel.js';
import SelectionMark from '../../../components/SelectionMark.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { formatAddress } from '../../../utils/format.js';
import { listCustomerRecords } from '../../../utils/searchIndexes.js';
import { findCustomerByName } from './projectForm.js';

const COLLAPSED_SITE_COUNT = 4;

function SiteOption({ label, isSelected, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 px-3.5 py-2 active:opacity-60"
    >
      <SelectionMark isSelected={isSelected} />
      <AppText variant={isSelected ? 'rowTitle' : 'small'} numberOfLines={3} className="flex-1">
        {label}
      </AppText>
    </Pressable>
  );
}

/** The chosen or named customer's known sites, and the fields of a new address while none of them is selected. */
export default function SiteField({ form }) {
  const { t } = useTranslation();
  const [customerId, customerName, siteId] = useWatch({
    control: form.control,
    name: ['customerId', 'customerName', 'siteId'],
  });
  const sites = useRecords((state) =>
    listCustomerRecords(state.sites, customerId ?? findCustomerByName(state.customers, customerName)?.id),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSites = sites.filter((site, index) => isExpanded || index < COLLAPSED_SITE_COUNT || site.id === siteId);

  function selectSite(site) {
    form.setValue('siteId', site?.id ?? null, { shouldDirty: true });
    if (site) form.setValue('customerId', site.customerId);
  }

  return (
    <>
      {sites.length > 0 && (
        <View>
          <SectionLabel className="mb-1.5">{t('projects.form.site')}</SectionLabel>
          <Card role="radiogroup" aria-label={t('projects.form.knownSites')} className="py-1">
            {visibleSites.map((site) => (
              <SiteOption
                key={site.id}
                label={formatAddress(site)}
                isSelected={site.id === siteId}
                onPress={() => selectSite(site)}
              />
            ))}
            <SiteOption label={t('projects.form.newAddress')} isSelected={!siteId} onPress={() => selectSite(null)} />
            {visibleSites.length < sites.length && (
              <Button
                variant="link"
                label={t('projects.form.showAllSites', { count: sites.length })}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </Card>
        </View>
      )}
      {!siteId && <AddressFields form={form} namePrefix="address." />}
    </>
  );
}
