export function containsChinese(text: string): boolean {
  return /[\u3400-\u9FFF]/.test(text);
}
