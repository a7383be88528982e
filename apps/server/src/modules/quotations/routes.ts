import type { Router } from "../../common/http/router";

export function quotationsRoutes(_router: Router): void {}
