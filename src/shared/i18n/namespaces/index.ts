export { common } from './common';
export { format } from './format';
export { ui } from './ui';
export { trip } from './trip';
