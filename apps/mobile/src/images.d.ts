declare module '*.png' {
  /** Metro's id for the bundled file. */
  const asset: number;
  export default asset;
}
