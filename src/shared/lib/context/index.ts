export { useRequiredContext } from './useRequiredContext';
