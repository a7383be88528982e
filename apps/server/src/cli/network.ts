import { networkInterfaces } from "node:os";
import { Failure } from "./failure";

/** Adapters of containers, virtual machines and VPNs, which a phone cannot reach. */
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|utun|tun|tailscale)/i;

/** This computer's address as phones on the same network see it. */
export function lanAddress(adapters = networkInterfaces()): string {
  const reachable = Object.entries(adapters)
    .flatMap(([name, addresses = []]) => (VIRTUAL.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!reachable) throw new Failure("This computer is on no local network. Connect it to the phones' Wi-Fi.");
  return reachable.address;
}
