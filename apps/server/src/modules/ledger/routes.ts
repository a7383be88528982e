import type { Router } from "../../common/http/router";

export function ledgerRoutes(_router: Router): void {}
