import type { Router } from "../../common/http/router";

export function stockRoutes(_router: Router): void {}
