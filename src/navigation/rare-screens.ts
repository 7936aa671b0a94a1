// On the web these are one file, fetched when first needed and then kept.
export { ChangePasswordScreen } from '@/screens/accounts/change-password';
export { CreateAccountScreen } from '@/screens/accounts/create-account';
export { EditProfileScreen } from '@/screens/accounts/edit-profile';
export { ForgotPasswordScreen } from '@/screens/accounts/forgot-password';
export { ResetPasswordScreen } from '@/screens/accounts/reset-password';
export { EmergencyContactScreen } from '@/screens/membership/emergency-contact';
