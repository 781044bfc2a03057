export type DevicePlatform = 'ios' | 'android';

export interface Link {
  url: string;
  /** Opened when no installed app handles `url`. */
  fallbackUrl?: string;
}

export interface Links {
  openLink(link: Link): Promise<{ kind: 'opened' } | { kind: 'failed' }>;
  openAppSettings(): Promise<void>;
}

export type MapApp = 'apple' | 'google' | 'waze';

/** The first entry is the platform's default. */
export function listMapApps(platform: DevicePlatform): [MapApp, ...MapApp[]] {
  return platform === 'ios' ? ['apple', 'google', 'waze'] : ['google', 'waze'];
}

// encodeURIComponent throws on a lone surrogate, which truncated text can contain.
function encodeText(text: string): string {
  return encodeURIComponent(text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD'));
}

/** Takes the address text, because a trip's coordinates are often only a district's centre. */
export function buildNavigationLink(mapApp: MapApp, address: string, platform: DevicePlatform): Link {
  const destination = encodeText(address.trim());

  switch (mapApp) {
    case 'apple':
      return { url: `https://maps.apple.com/?daddr=${destination}&dirflg=d` };
    case 'google':
      return {
        url:
          platform === 'ios'
            ? `comgooglemaps://?daddr=${destination}&directionsmode=driving`
            : `google.navigation:q=${destination}&mode=d`,
        fallbackUrl: `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving`,
      };
    case 'waze': {
      const query = `q=${destination}&navigate=yes`;
      return { url: `waze://?${query}`, fallbackUrl: `https://waze.com/ul?${query}` };
    }
  }
}

function keepDialableCharacters(phone: string): string {
  return phone.normalize('NFKC').replace(/[^+\d]/g, '');
}

export function buildCallLink(phone: string): Link {
  return { url: `tel:${keepDialableCharacters(phone)}` };
}

export function buildSmsLink(phone: string, body: string, platform: DevicePlatform): Link {
  const separator = platform === 'ios' ? '&' : '?';
  const query = body === '' ? '' : `${separator}body=${encodeText(body)}`;
  return { url: `sms:${keepDialableCharacters(phone)}${query}` };
}
