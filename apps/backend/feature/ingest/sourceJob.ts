export type SourceName = "forecast" | "buoys";

export type Progress = { done: number; total: number };

export type JobContext = { signal: AbortSignal; onProgress(progress: Progress): void };

/** Brings what is stored of one source up to date. */
export type SourceJob = {
  source: SourceName;
  /** The setting that names the source. */
  setting: string;
  everyMs: number;
  run(context: JobContext): Promise<void>;
};
