export { common } from './common';
export { format } from './format';
export { ui } from './ui';
export { trip } from './trip';
export { account } from './account';
export { signIn } from './sign-in';
export { sync } from './sync';
