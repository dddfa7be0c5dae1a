// The package has types only for its full build, whose interface the light one shares.
declare module 'bottleneck/light' {
  export { default } from 'bottleneck';
}
