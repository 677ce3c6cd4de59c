import { AppState } from 'react-native';
import { observable } from '@/lib/observable';

/** iOS is "inactive" under a system prompt or the control centre, where the app is still on screen. */
export const inForeground = observable(AppState.currentState !== 'background');

AppState.addEventListener('change', (state) => inForeground.set(state !== 'background'));
