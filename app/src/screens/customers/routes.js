import CustomerDetailScreen from './CustomerDetailScreen.js';
import CustomerFormScreen from './CustomerFormScreen.js';
import CustomersScreen from './CustomersScreen.js';
import SiteFormScreen from './SiteFormScreen.js';

export const customersRoutes = {
  Customers: { component: CustomersScreen },
  CustomerDetail: { component: CustomerDetailScreen },
  CustomerForm: { component: CustomerFormScreen },
  SiteForm: { component: SiteFormScreen },
};
