import type { Router } from "../../common/http/router";

export function teamRoutes(_router: Router): void {}
