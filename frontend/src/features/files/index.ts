export { useFile } from './useFile';
export { ViewerScreen } from './ViewerScreen';
