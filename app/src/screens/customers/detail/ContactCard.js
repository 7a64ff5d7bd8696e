import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Avatar from '../../../components/Avatar.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import { useToast } from '../../../hooks/useToast.js';
import { getEmailUrl, getPhoneUrl } from './contactUrls.js';

function ContactRow({ icon, text, label = text, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-[50px] flex-row items-center gap-3 border-t border-border px-4 py-3 active:opacity-60"
    >
      <Icon name={icon} tone="link" />
      <AppText variant="rowTitle" tone="link" className="min-w-0 flex-1">
        {text}
      </AppText>
    </Pressable>
  );
}

export default function ContactCard({ customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = usePlatform();
  const { showToast } = useToast();
  const { name, contactName, phone, email, notes } = customer;

  // A tablet may have no dialler, and any device no mail app.
  function openContactUrl(url, failureKey) {
    device.openUrl(url).catch(() => showToast({ message: t(failureKey), isError: true }));
  }

  return (
    <Card className="mb-2">
      <View className="flex-row items-center gap-3 p-3.5">
        <Avatar name={name} isProminent />
        <View className="flex-1">
          <AppText role="heading" variant="header">
            {name}
          </AppText>
          {contactName && (
            <AppText variant="meta" tone="secondary">
              {contactName}
            </AppText>
          )}
        </View>
      </View>
      {phone && (
        <ContactRow
          icon="call-outline"
          text={phone}
          label={t('customers.detail.call', { phone })}
          onPress={() => openContactUrl(getPhoneUrl(phone), 'customers.detail.callFailed')}
        />
      )}
      {email && (
        <ContactRow
          icon="mail-outline"
          text={email}
          label={t('customers.detail.email', { email })}
          onPress={() => openContactUrl(getEmailUrl(email), 'customers.detail.emailFailed')}
        />
      )}
      {!phone && !email && (
        <ContactRow
          icon="add"
          text={t('customers.detail.addContactDetails')}
          onPress={() => navigation.navigate('CustomerForm', { customerId: customer.id })}
        />
      )}
      {notes && (
        <View className="flex-row gap-3 border-t border-border px-4 py-3.5">
          <Icon name="reader-outline" tone="secondary" />
          <AppText selectable variant="small" tone="secondary" className="min-w-0 flex-1">
            {notes}
          </AppText>
        </View>
      )}
    </Card>
  );
}
