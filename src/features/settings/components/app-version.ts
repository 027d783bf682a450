/** A test keeps this equal to the versions in package.json and the Xcode configuration. */
export const APP_VERSION = '1.0.0';
