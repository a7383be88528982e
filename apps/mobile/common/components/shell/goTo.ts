import { router } from "expo-router";
import { addressOf, PLACES, type Place } from "./places";

const TAB_ADDRESSES = (Object.keys(PLACES) as Place[]).map(addressOf);

/** Opens any address. From a pushed screen, `router.navigate` to a tab would stack a second set of tabs. */
export function goTo(address: string): void {
  const isTab = TAB_ADDRESSES.includes(address.split("?")[0] ?? "");
  if (isTab && router.canDismiss()) router.dismissTo(address);
  else router.navigate(address);
}
