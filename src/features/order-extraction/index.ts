export { type ExtractionFailure, isTransientFailure, useFailureText } from './model/extraction-failure';
export { type ExtractionInput, findInputProblem } from './model/extraction-input';
export { useOrderExtraction } from './model/useOrderExtraction';
