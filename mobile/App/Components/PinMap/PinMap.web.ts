export { PinSketch as PinMap } from './PinSketch';
