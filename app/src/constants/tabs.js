/** The top-level routes. The first is the root of the stack. */
export const TABS = [
  { routeName: 'Projects', icon: 'briefcase' },
  { routeName: 'Customers', icon: 'people' },
  { routeName: 'Settings', icon: 'settings' },
];

export const ROOT_ROUTE_NAME = TABS[0].routeName;
