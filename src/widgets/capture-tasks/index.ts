export { useCaptureTasks } from './model/useCaptureTasks';
