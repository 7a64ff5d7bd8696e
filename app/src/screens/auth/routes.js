import RemovedMemberScreen from './RemovedMemberScreen.js';
import SignInCodeScreen from './SignInCodeScreen.js';
import SignInScreen from './SignInScreen.js';
import WorkspaceSetupScreen from './WorkspaceSetupScreen.js';

export const authRoutes = {
  SignIn: { component: SignInScreen },
  SignInCode: { component: SignInCodeScreen },
};

/** For a signed-in user who has no workspace. */
export const setupRoutes = {
  WorkspaceSetup: { component: WorkspaceSetupScreen },
};

export const removalRoutes = {
  RemovedMember: { component: RemovedMemberScreen },
};
