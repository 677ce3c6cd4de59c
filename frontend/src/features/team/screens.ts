export { MemberFormScreen } from './MemberFormScreen';
export { MemberScreen } from './MemberScreen';
export { TeamScreen } from './TeamScreen';
