import { resolveApiUrl } from './apiUrl';

const bundleUrl = 'http://192.168.1.20:8081/index.bundle?platform=ios';

describe('resolveApiUrl', () => {
  it("uses Metro's host in a debug build", () => {
    expect(resolveApiUrl({ configuredUrl: '', bundleUrl, isDebugBuild: true })).toBe(
      'http://192.168.1.20:8000',
    );
  });

  it('uses the configured URL without its trailing slash', () => {
    const configuredUrl = 'https://api.example.com/';

    expect(resolveApiUrl({ configuredUrl, bundleUrl, isDebugBuild: false })).toBe(
      'https://api.example.com',
    );
  });

  it.each(['', 'http://api.example.com'])('refuses "%s" in a release build', (configuredUrl) => {
    expect(() => resolveApiUrl({ configuredUrl, bundleUrl, isDebugBuild: false })).toThrow(
      'must start with https://',
    );
  });
});
