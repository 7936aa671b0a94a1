// A guest needs none of these. On the web they are one file, fetched on the way to an account, and then kept.
export { ChangePasswordScreen } from '@/screens/accounts/change-password';
export { ClaimScreen } from '@/screens/accounts/claim';
export { CreateAccountScreen } from '@/screens/accounts/create-account';
export { EditProfileScreen } from '@/screens/accounts/edit-profile';
export { ForgotPasswordScreen } from '@/screens/accounts/forgot-password';
export { ResetPasswordScreen } from '@/screens/accounts/reset-password';
export { SignInScreen } from '@/screens/accounts/sign-in';
export { EmergencyContactScreen } from '@/screens/membership/emergency-contact';
export { MembershipScreen } from '@/screens/membership/membership';
export { LockedSupport } from '@/screens/support/locked';
export { NewTicketScreen } from '@/screens/support/new-ticket';
export { PictureTicketScreen } from '@/screens/support/picture-ticket';
export { PinScreen } from '@/screens/support/pin';
export { SupportScreen } from '@/screens/support/support';
export { TicketScreen } from '@/screens/support/ticket';
