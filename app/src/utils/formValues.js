// Text inputs hold strings, so a null or absent field of a record becomes ''.

const CUSTOMER_FIELDS = ['name', 'contactName', 'phone', 'email', 'notes'];
export const ADDRESS_FIELDS = ['line1', 'line2', 'town', 'postcode'];

export function getCustomerValues(customer) {
  return getTextValues(customer, CUSTOMER_FIELDS);
}

export function getAddressValues(site) {
  return getTextValues(site, ADDRESS_FIELDS);
}

export function getTextValues(record, fields) {
  return Object.fromEntries(fields.map((field) => [field, record?.[field] ?? '']));
}
