import type { Router } from "../../common/http/router";

export function clientsRoutes(_router: Router): void {}
