import { useSession } from "@/common/services/session";

/** `address` is a path on the server, which needs the token, or a file that is still on this phone. */
export function usePhotoSource(address: string, suffix = ""): { uri: string; token?: string | null } {
  const { server, token } = useSession();
  return address.startsWith("/") ? { uri: server + address + suffix, token } : { uri: address };
}
