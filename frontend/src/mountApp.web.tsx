import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

const routes = require.context('../app');

// The router's own entry renders in 5 ms slices, and an empty page gains nothing from the pauses.
registerRootComponent(() => <ExpoRoot context={routes} />);
