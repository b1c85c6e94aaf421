import type { SentPush } from "@packages/types/alert";

/** How pushes reach this install. A version for a push service would go behind the same type. */
export type Push = {
  /** Whether the user allowed notifications. */
  requestPermission(): Promise<boolean>;
  /** Null without permission. */
  getToken(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onReceive(listener: (push: SentPush) => Promise<void>): () => void;
};
