import fc from 'fast-check';

import { buildCallLink, buildNavigationLink, buildSmsLink, listMapApps } from './links';

it('offers Apple Maps only on iOS', () => {
  expect([listMapApps('ios'), listMapApps('android')]).toEqual([
    ['apple', 'google', 'waze'],
    ['google', 'waze'],
  ]);
});

it('keeps any address inside its query parameter', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (address) => {
      const { searchParams } = new URL(buildNavigationLink('apple', address, 'ios').url);
      expect(Object.fromEntries(searchParams)).toEqual({ daddr: address.trim(), dirflg: 'd' });
    }),
  );
});

it('replaces a lone surrogate and keeps a whole emoji', () => {
  expect(buildSmsLink('1', '🚗\ud83d', 'android').url).toBe('sms:1?body=%F0%9F%9A%97%EF%BF%BD');
});

it('dials full-width digits', () => {
  expect(buildCallLink('＋８８６ ９１２-３４５-６７８').url).toBe('tel:+886912345678');
});

it('drops dialler control characters', () => {
  expect(buildCallLink('*21*0912#').url).toBe('tel:210912');
});

it('omits an empty SMS body', () => {
  expect(buildSmsLink('+886912345678', '', 'ios').url).toBe('sms:+886912345678');
});
