import { foldText } from './fold-text';

const CHINESE_SHORT_NAME = /^[\u3400-\u9FFF]{2,4}$/;

/**
 * A Chinese short name keeps some characters of the full one, in order: 桃機 for 桃園國際機場.
 * Returns a pattern for folded full names, or null if `query` cannot be a short name.
 */
export function createShortNamePattern(query: string): RegExp | null {
  const name = foldText(query);
  return CHINESE_SHORT_NAME.test(name) ? new RegExp([...name].join('.*')) : null;
}
