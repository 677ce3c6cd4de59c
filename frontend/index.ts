// First, so that the stored session and figures are being read while the router starts.
import './src/startUp';
import './src/mountApp';
