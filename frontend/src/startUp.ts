import { startCrashReports } from './crashReports/crashReports';
import { launch } from './session/lifecycle';

startCrashReports();
void launch();
