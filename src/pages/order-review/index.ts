export { OrderReviewPage } from './ui/OrderReviewPage';
