export { OrderSource } from './ui/OrderSource';
