export { CompanySettingsFormScreen } from './CompanySettingsFormScreen';
export { SettingsScreen } from './SettingsScreen';
