import type { Router } from "../../common/http/router";

export function leaveRoutes(_router: Router): void {}
