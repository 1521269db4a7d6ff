export { OrganisationPickerScreen } from './OrganisationPickerScreen';
export { useOrganisationSync } from './organisations';
export { SignInCallbackScreen, SignInScreen } from './SignInScreen';
