const serverOriginIn = ({ isRelease, hostUri }) => {
  jest.replaceProperty(globalThis, '__DEV__', !isRelease);
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { hostUri } }));
  return require('../../src/config/server').SERVER_ORIGIN;
};

afterEach(() => jest.restoreAllMocks());

test('under Expo Go the server is beside the bundler', () => {
  expect(serverOriginIn({ hostUri: '192.168.1.20:8081' })).toBe('http://192.168.1.20:3000');
});

test('a store build with no server says so, and does not try localhost', () => {
  expect(() => serverOriginIn({ isRelease: true })).toThrow('EXPO_PUBLIC_API_URL');
});
