export { PasswordFormScreen } from './PasswordFormScreen';
