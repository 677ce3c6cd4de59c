const LOCAL_HOST =
  /^(localhost|.+\.local|(10|127)(\.\d+){3}|(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|\[(::1|f[cd][\da-f]{2}:.*|fe80:.*)\])$/;

/** Set when the app is built. Throws where it is missing, or would send passwords in the clear. */
export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address || !/^https?:\/\//i.test(address)) {
    throw new Error(
      'This build has no server address. Set EXPO_PUBLIC_API_URL to https://… and build it again.',
    );
  }

  const { protocol, hostname } = new URL(address);
  if (!__DEV__ && protocol !== 'https:' && !LOCAL_HOST.test(hostname)) {
    throw new Error(
      'This build has a plain HTTP address outside the local network. Build it with an HTTPS one.',
    );
  }
  return address.replace(/(\/api)?\/?$/, '');
}
