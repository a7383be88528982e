export { api, ApiError, signOut, type Params } from "./api";
export { formatDay, formatNumber, useFormats, type Formats } from "./format";
export {
  queryClient,
  refreshAll,
  useBusiness,
  useServerData,
  useServerList,
  useWrite,
  type ServerList,
} from "./queries";
export { useMay, useUser } from "./session";
