// Metro resolves an imported asset to its id in the asset registry.

declare module '*.bin' {
  const assetId: number;
  export default assetId;
}

declare module '*.zip' {
  const assetId: number;
  export default assetId;
}
