import { expect } from "vitest";

expect.extend({
  /** `expect(await owner.send(…)).toBeRefused("Only 5 available")`: a 409 unless a status is given. */
  toBeRefused({ status, body }, message: string | RegExp, wanted = 409) {
    const saysIt = typeof message === "string" ? body.error === message : message.test(body.error);
    return {
      pass: status === wanted && saysIt,
      message: () => `expected ${wanted} ${message}, and got ${status} ${JSON.stringify(body)}`,
    };
  },
});
