export { ReceivablesScreen } from './ReceivablesScreen';
