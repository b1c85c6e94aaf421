import type { ContentfulStatusCode } from "hono/utils/http-status";

type RefusalDetails = { status?: ContentfulStatusCode; field?: string; cause?: unknown };

/** An expected failure, whose message is written for whoever made the request or ran the command. */
export class Refusal extends Error {
  readonly status: ContentfulStatusCode;
  readonly field: string | undefined;

  constructor(message: string, { status = 400, field, cause }: RefusalDetails = {}) {
    super(message, { cause });
    this.status = status;
    this.field = field;
  }
}
