export function watchUncaught(listener: (error: unknown) => void): () => void {
  const onError = (event: ErrorEvent): void => listener(event.error);
  window.addEventListener("error", onError);
  return () => window.removeEventListener("error", onError);
}
