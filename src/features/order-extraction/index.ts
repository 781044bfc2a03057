export { requestExtraction } from './api/request-extraction';
export type { Extraction } from './api/wire-format';
export {
  type ExtractionFailure,
  isRetryableFailure,
  parseFailureCode,
  useFailureText,
} from './model/extraction-failure';
export { type ExtractionInput, findInputProblem, MAX_TEXT_LENGTH } from './model/extraction-input';
export { useOrderExtraction } from './model/useOrderExtraction';
