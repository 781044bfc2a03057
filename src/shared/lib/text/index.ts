export { findFoldedRanges, foldText, isSameText, type TextRange } from './fold-text';
export { joinParts } from './join-parts';
export { containsChinese } from './contains-chinese';
export { createShortNamePattern } from './short-name';
