import { fireEvent, screen } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { anAccount, launch, PASSWORD } from "./support/app";

function signIn(password: string) {
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
}

it("refuses a wrong password, then signs in and keeps the token in the secure store", async () => {
  const { user } = await anAccount({ businessName: "Birch Joinery" });
  await launch(null);
  fireEvent.changeText(await screen.findByLabelText("E-mail"), user.email);

  signIn("not the password");
  expect(await screen.findByText("The e-mail or the password is wrong.")).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(user.email);
  expect(await SecureStore.getItemAsync("bqs.token")).toBeNull();

  signIn(PASSWORD);
  expect(await screen.findByText("Birch Joinery")).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync("bqs.token")).toEqual(expect.any(String));
});

it("gives an employee their own tabs, and signs them out once they are deactivated", async () => {
  const owner = await anAccount({ businessName: "Birch Joinery" });
  const { inviteCode } = (await owner.http.get("/settings")).data;
  const fitter = await anAccount({ inviteCode });
  await launch(fitter);
  expect(await screen.findByRole("tab", { name: /My tasks/ })).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: /Stock/ })).toBeNull();

  await owner.http.patch(`/team/${fitter.user.id}`, { active: false });
  expect(await screen.findByText("Welcome back")).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync("bqs.token")).toBeNull();
});
