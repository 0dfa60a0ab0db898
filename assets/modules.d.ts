/* Metro resolves an imported asset to the id under which it is registered. */

declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.wav' {
  const assetModule: number;
  export default assetModule;
}
