import {
  passwordChange,
  passwordReset,
  signedIn,
  signInInput,
  signUpInput,
  user,
} from "@bqs/domain/accounts";
import type { Router } from "../../common/http/router";
import { approvePasswordChange, replacePassword, resetPassword, signIn, signOut } from "./service";
import { signUp } from "./signUp";

export function accountsRoutes(router: Router): void {
  router.open(
    "POST /auth/signup",
    {
      summary: "Create a business, or join one by invite code",
      body: signUpInput,
      reply: signedIn,
      status: 201,
    },
    (runtime, { body, address }) => signUp(runtime, body, address),
  );
  router.open(
    "POST /auth/login",
    { summary: "Sign in", body: signInInput, reply: signedIn },
    (runtime, { body, address }) => signIn(runtime, body, address),
  );
  router.open(
    "POST /auth/reset",
    { summary: "Set a new password with a reset code, and sign in", body: passwordReset, reply: signedIn },
    (runtime, { body, address }) => resetPassword(runtime, body, address),
  );
  router.read(
    "GET /auth/me",
    { who: "member", summary: "Read your own account", reply: user },
    async ({ caller }) => caller,
  );
  router.write("POST /auth/logout", { who: "member", summary: "End this sign-in" }, signOut);
  router.write(
    "POST /auth/password",
    {
      who: "member",
      summary: "Change your password and end your other sign-ins",
      body: passwordChange,
      reply: user,
      prepare: ({ caller }, { body, address }) =>
        approvePasswordChange(router.runtime, caller, body, address),
      secret: true,
    },
    async (context, { prepared: passwordHash }) => {
      await replacePassword(context, context.caller.id, passwordHash, context.caller.tokenHash);
      return context.caller;
    },
  );
}
