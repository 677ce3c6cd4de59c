export { CompanyPickerScreen } from './CompanyPickerScreen';
