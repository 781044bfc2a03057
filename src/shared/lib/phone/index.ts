export { formatPhone, parsePhone, parsePhoneQuery } from './phone';
