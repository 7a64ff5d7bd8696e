import { ROOT_ROUTE_NAME } from '../constants/tabs.js';
import WorkspaceProvider from '../context/WorkspaceProvider.js';
import { useSession } from '../hooks/useSession.js';
import FailedStartScreen from '../screens/auth/FailedStartScreen.js';
import { authRoutes, removalRoutes, setupRoutes } from '../screens/auth/routes.js';
import WelcomeSheet from '../screens/auth/WelcomeSheet.js';
import { cameraRoutes } from '../screens/camera/routes.js';
import { customersRoutes } from '../screens/customers/routes.js';
import { photosRoutes } from '../screens/photos/routes.js';
import { projectsRoutes } from '../screens/projects/routes.js';
import { reportsRoutes } from '../screens/reports/routes.js';
import { settingsRoutes } from '../screens/settings/routes.js';
import StackNavigator from './StackNavigator.js';

// A user without a workspace has no Settings, but can still delete their account.
const noWorkspaceRoutes = { ...setupRoutes, DeleteAccount: settingsRoutes.DeleteAccount };

const workspaceRoutes = {
  ...projectsRoutes,
  ...customersRoutes,
  ...cameraRoutes,
  ...photosRoutes,
  ...reportsRoutes,
  ...settingsRoutes,
};

const HOME_STACK = [{ name: ROOT_ROUTE_NAME }];
const ONBOARDING_STACK = [...HOME_STACK, { name: 'Branding', params: { isOnboarding: true } }];

/** Chooses the routes for the session's status. Each `key` discards the history of the previous status or workspace. */
export default function RootNavigator() {
  const status = useSession((state) => state.status);
  const removalNotice = useSession((state) => state.removalNotice);
  const workspaceServices = useSession((state) => state.workspaceServices);
  const isNewWorkspace = useSession((state) => state.isNewWorkspace);

  if (status === 'failed') return <FailedStartScreen />;
  if (removalNotice)
    return <StackNavigator key="removed" routes={removalRoutes} initialRoutes={[{ name: 'RemovedMember' }]} />;
  if (status === 'signedOut')
    return <StackNavigator key={status} routes={authRoutes} initialRoutes={[{ name: 'SignIn' }]} />;
  if (status === 'needsWorkspace')
    return <StackNavigator key={status} routes={noWorkspaceRoutes} initialRoutes={[{ name: 'WorkspaceSetup' }]} />;
  return (
    <WorkspaceProvider key={workspaceServices.workspaceId} services={workspaceServices}>
      <StackNavigator routes={workspaceRoutes} initialRoutes={isNewWorkspace ? ONBOARDING_STACK : HOME_STACK} />
      <WelcomeSheet />
    </WorkspaceProvider>
  );
}
