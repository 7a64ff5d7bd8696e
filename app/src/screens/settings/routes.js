import CompanyNameScreen from './account/CompanyNameScreen.js';
import DeleteAccountScreen from './account/DeleteAccountScreen.js';
import ProfileScreen from './account/ProfileScreen.js';
import BrandingScreen from './branding/BrandingScreen.js';
import SettingsScreen from './SettingsScreen.js';
import StorageScreen from './storage/StorageScreen.js';
import InviteScreen from './team/InviteScreen.js';
import TeamScreen from './team/TeamScreen.js';
import UploadsScreen from './uploads/UploadsScreen.js';

export const settingsRoutes = {
  Settings: { component: SettingsScreen },
  Profile: { component: ProfileScreen },
  CompanyName: { component: CompanyNameScreen },
  Branding: { component: BrandingScreen },
  Team: { component: TeamScreen },
  Invite: { component: InviteScreen },
  Uploads: { component: UploadsScreen },
  Storage: { component: StorageScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
