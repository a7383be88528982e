import type { Router } from "../../common/http/router";

export function reportsRoutes(_router: Router): void {}
