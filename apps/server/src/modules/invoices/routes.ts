import type { Router } from "../../common/http/router";

export function invoicesRoutes(_router: Router): void {}
