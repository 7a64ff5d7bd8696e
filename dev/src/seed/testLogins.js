/** The demo company's members. Each signs in with a code from the dev mailbox, like any user. */
export const TEST_LOGINS = Object.freeze([
  { role: 'owner', name: 'Sam Hartley', email: 'owner@hartley.example' },
  { role: 'admin', name: 'Priya Shah', email: 'admin@hartley.example' },
  { role: 'office', name: 'Jo Whitfield', email: 'office@hartley.example' },
  { role: 'engineer', name: 'Tom Okafor', email: 'engineer@hartley.example' },
]);
