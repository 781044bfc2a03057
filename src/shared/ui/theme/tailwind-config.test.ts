import resolveConfig from 'tailwindcss/resolveConfig';

import tokens from './tokens.json';

function resolvePhoneTheme() {
  jest.replaceProperty(process, 'env', { ...process.env, NATIVEWIND_OS: 'ios' });
  return resolveConfig(jest.requireActual('../../../../tailwind.config.js')).theme;
}

afterEach(() => jest.restoreAllMocks());

it.each(['borderWidth', 'fontSize'])('gives no colour the class name of a %s on a phone', (scaleName) => {
  const scale = resolvePhoneTheme()[scaleName];
  expect(Object.keys(tokens.colors.light).filter((name) => scale[name] !== undefined)).toEqual([]);
});
