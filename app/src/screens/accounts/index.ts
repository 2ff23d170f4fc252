export { NameField } from './NameField';
export { OrganisationRow } from './OrganisationRow';
export { SignOutButton } from './SignOutButton';
export { ZoneField } from './ZoneField';
