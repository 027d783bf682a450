// These tests need JavaScriptCore's `jsc` shell on the PATH, so `npm test` leaves them out.
const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'logic'),
  displayName: 'jsc',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/jsc/*.jsc.ts'],
  testTimeout,
};
