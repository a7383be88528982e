import {
  signUpInput,
  type PasswordReset,
  type SignedIn,
  type SignInInput,
  type SignUpInput,
} from "@bqs/domain/accounts";
import currencies, { type Countries } from "country-to-currency";
import { getCalendars, getLocales } from "expo-localization";
import { api } from "@/common/services";
import { beginSession } from "@/common/services/session";

const enter = async (path: string, body: object): Promise<void> =>
  beginSession(await api.post<SignedIn>(path, body));

export const signIn = (input: SignInInput): Promise<void> => enter("/auth/login", input);
export const resetPassword = (input: PasswordReset): Promise<void> => enter("/auth/reset", input);

/** Suggests the phone's time zone and currency for a new business. */
export function signUp(input: SignUpInput): Promise<void> {
  const timeZone = signUpInput.shape.timeZone.safeParse(getCalendars()[0].timeZone).data;
  // By region, since a browser names no currency.
  const currency = currencies[getLocales()[0].regionCode as Countries];
  return enter("/auth/signup", { ...input, timeZone, currency });
}
