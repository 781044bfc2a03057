const TERMINAL_PREFIX = /^(?:terminal|第|航[廈厦站]|t(?=[\s-]*\d))[\s-]*/i;
const TERMINAL_SUFFIX = /\s*(?:terminal|[號号]?航(?:[廈厦站][樓楼]?)?)$/i;
const CHINESE_DIGITS = '一二三四五';

/** An IATA code is upper-cased; any other name is only trimmed. */
export function normalizeAirport(text: string): string {
  const code = text.normalize('NFKC').trim();
  return /^[a-z]{3}$/i.test(code) ? code.toUpperCase() : text.trim();
}

/** "T2", "Terminal 2", "第二航廈" and "二航" all become "2", so that two trips at one terminal compare equal. */
export function normalizeTerminal(text: string): string {
  const name = text.normalize('NFKC').trim().replace(TERMINAL_PREFIX, '').replace(TERMINAL_SUFFIX, '');
  if (name.length !== 1) return /^\d+$/.test(name) ? name : text.trim();
  return CHINESE_DIGITS.includes(name) ? String(CHINESE_DIGITS.indexOf(name) + 1) : name.toUpperCase();
}
