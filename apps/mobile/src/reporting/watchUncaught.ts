/** Tells `listener` of errors thrown outside rendering, and returns the function that stops it. */
export function watchUncaught(listener: (error: unknown) => void): () => void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    usual(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(usual);
}
