export { AccountScreen } from './AccountScreen';
export { AccountsScreen } from './AccountsScreen';
export { MovementScreen } from './MovementScreen';
