import { onDemand } from './on-demand';

export const CreateAccountScreen = onDemand(
  async () => (await import('@/screens/accounts/create-account')).CreateAccountScreen,
);
export const ForgotPasswordScreen = onDemand(
  async () => (await import('@/screens/accounts/forgot-password')).ForgotPasswordScreen,
);
export const ResetPasswordScreen = onDemand(
  async () => (await import('@/screens/accounts/reset-password')).ResetPasswordScreen,
);
export const EditProfileScreen = onDemand(
  async () => (await import('@/screens/accounts/edit-profile')).EditProfileScreen,
);
export const ChangePasswordScreen = onDemand(
  async () => (await import('@/screens/accounts/change-password')).ChangePasswordScreen,
);
export const EmergencyContactScreen = onDemand(
  async () => (await import('@/screens/membership/emergency-contact')).EmergencyContactScreen,
);
