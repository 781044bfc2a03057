export { FAKE_IMAGE } from './files';
export { createFakeServices, type FakeServices } from './services';
