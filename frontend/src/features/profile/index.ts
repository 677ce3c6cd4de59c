export { SecurityButtons } from './SecurityButtons';
