import Screen from '../../components/Screen.js';
import CustomerDetail from './detail/CustomerDetail.js';

export default function CustomerDetailScreen({ navigation, route }) {
  return (
    <Screen>
      <CustomerDetail customerId={route.params.customerId} onClose={() => navigation.goBack()} />
    </Screen>
  );
}
