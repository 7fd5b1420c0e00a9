// The preview's map.

export { BlankMap as PreviewMapRenderer } from '../../src/helpers/BlankMap';
