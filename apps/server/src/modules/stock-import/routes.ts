import type { Router } from "../../common/http/router";

export function stockImportRoutes(_router: Router): void {}
