export { api, ApiError, type Params } from "./api";
export { knownRow } from "./cache/knownRows";
export { useConnection } from "./connection";
export { formatDay, formatNumber, useFormats, type Formats } from "./format";
export { refreshAll, useBusiness, useServerData, useServerList, useWrite, type ServerList } from "./queries";
export { queryClient } from "./queryClient";
export { signOut } from "./signOut";
export { useMay, useUser } from "./session";
