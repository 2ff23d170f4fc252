export { NameField } from './NameField';
export { OrganisationRow } from './OrganisationRow';
export { SignOutButton } from './SignOutButton';
export { WelcomeCard } from './WelcomeCard';
export { ZoneField } from './ZoneField';
