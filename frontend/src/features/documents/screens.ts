export { DocumentScreen } from './DocumentScreen';
export { DocumentsScreen } from './DocumentsScreen';
export { DocumentFormScreen } from './form/DocumentFormScreen';
