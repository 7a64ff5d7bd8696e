export const ROLE_ICONS = {
  owner: 'key-outline',
  admin: 'shield-checkmark-outline',
  office: 'desktop-outline',
  engineer: 'construct-outline',
};
