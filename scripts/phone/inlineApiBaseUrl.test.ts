import { transformSync } from '@babel/core';

function compile(envName: string, apiBaseUrl: string) {
  const plugins = [[require('./inlineApiBaseUrl'), { apiBaseUrl }]];
  const source = 'use(process.env.API_BASE_URL);';
  return transformSync(source, { envName, plugins, configFile: false })?.code;
}

test('inlines the address without its trailing slash', () => {
  expect(compile('production', 'https://api.example.com/')).toBe('use("https://api.example.com");');
});

test.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'a release build fails with API_BASE_URL="%s"',
  apiBaseUrl => {
    expect(() => compile('production', apiBaseUrl)).toThrow('must be an https:// URL');
  },
);

test('a development build accepts HTTP', () => {
  expect(compile('development', 'http://localhost:9000')).toBe('use("http://localhost:9000");');
});
