export { common } from './common';
export { format } from './format';
export { ui } from './ui';
