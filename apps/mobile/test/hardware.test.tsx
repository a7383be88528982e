import { readFileSync } from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { focusManager } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import * as Picker from "expo-image-picker";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { photoShelf } from "@/common/platform/photoShelf";
import { useConnection } from "@/common/services";
import { aDraft } from "../../server/test/support/quotations";
import { anItem } from "../../server/test/support/stock";
import { aJob } from "../../server/test/support/tasks";
import { aWorkshop, launch, press, routes, type } from "./support/app";
import { cached, File } from "./support/files";
import { sockets } from "./support/network";
import { setAppState } from "./support/phone";
import { tray } from "./support/tray";

const aShot = () => ({
  assets: [{ uri: cached(readFileSync("assets/favicon.png")), width: 4000, height: 3000 }],
});
const lastShared = () => new File(shareAsync.mock.lastCall[0]);

async function aFitterOnATask(context = routes()) {
  const { fitter, assign } = await aJob(await aWorkshop());
  const { id } = await assign();
  await launch(fitter, "/tasks", context);
  await press("Fit");
  return { fitter, updates: async () => (await fitter.get(`/tasks/${id}`)).updates };
}

it("shares a quotation as a PDF, confirms it and plans its tasks", async () => {
  const { owner, hire } = await aWorkshop();
  const fitter = await hire("Finn");
  await owner.patch("/settings", { steps: [{ title: "Fit", dueInDays: 0 }] });
  await launch(owner, `/quotations/${(await aDraft(owner)).id}`);

  // What iOS does when the user picks Mail and then cancels.
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  await press("Share");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(lastShared().name).toBe("Quotation-Q-0001.pdf");
  expect(lastShared().textSync()).toMatch(/Ada Byrne.*Oak door.*300\.00/s);

  await press("Confirm");
  await press("Create project");
  await press(/^Assign/);
  await waitFor(async () => expect((await fitter.get("/tasks")).items).toMatchObject([{ title: "Fit" }]));
});

it("sends progress, a note and a photo through the queue, and hides a source that is denied", async () => {
  const { fitter, updates } = await aFitterOnATask();
  await press("Gallery");
  await waitFor(() => expect(screen.queryByRole("button", { name: "Gallery" })).toBeNull());
  expect(Picker.launchImageLibraryAsync).not.toHaveBeenCalled();

  Picker.launchCameraAsync.mockResolvedValueOnce(aShot());
  await press("Camera");
  await screen.findByRole("button", { name: /^Remove/ });
  fireEvent(screen.getByLabelText("Progress"), "valueChange", 60);
  await type("Note", "Frame is in");
  await press("Save update");

  const sent = { progress: 60, note: "Frame is in", photoUrl: expect.any(String) };
  await waitFor(async () => expect(await updates()).toMatchObject([sent]));
  await waitFor(() => expect(photoShelf.names()).toEqual([]));
  const headers = { Authorization: `Bearer ${fitter.token}` };
  await waitFor(() =>
    expect(screen.getByLabelText("Photo").props.source).toMatchObject([
      { uri: expect.stringMatching(/^http.*thumbnail$/), headers },
    ]),
  );
});

it.each(["app", "window"])(
  "brings back the note and the photo when the %s is ended behind the camera",
  async (ended) => {
    const context = routes();
    const { updates } = await aFitterOnATask(context);
    await type("Note", "Sill is cracked");
    await screen.findByRole("button", { name: "Save update" });
    setAppState("background");
    screen.unmount();

    Picker.getPendingResultAsync.mockResolvedValueOnce(aShot());
    await launch(null, "/", ended === "window" ? context : routes());
    await press("Save update");
    const sent = { note: "Sill is cracked", photoUrl: expect.any(String) };
    await waitFor(async () => expect(await updates()).toMatchObject([sent]));
    await waitFor(() => expect(photoShelf.names()).toEqual([]));
  },
);

it("removes a stray photo at the start, and keeps one that another user has queued", async () => {
  for (const name of ["stray.jpg", "queued.jpg"]) await photoShelf.keep(name, cached("photo"));
  await AsyncStorage.setItem("bqs.queue.other.1", JSON.stringify({ record: { photo: "queued.jpg" } }));
  await launch(null);
  await screen.findByText("Welcome back");
  expect(photoShelf.names()).toEqual(["queued.jpg"]);
  await photoShelf.drop("queued.jpg");
});

it("imports a file from the picker, and shares the export", async () => {
  const { owner } = await aWorkshop();
  await anItem(owner, { name: "Hinge" });
  await launch(owner, "/stock/import");
  await press("Export to CSV");
  await waitFor(() => expect(lastShared().textSync()).toMatch(/^\ufeff.*Hinge/s));

  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: cached("Name,Qty\nScrew,40"), name: "a.csv" }] });
  await press("Choose a file");
  await press("Import 1 item");
  await screen.findByText("Imported: 1 new, 0 changed");
  expect((await owner.get("/stock-items?q=screw")).items).toMatchObject([{ qty: 40 }]);
});

it("notifies once of low stock, opens the item from a tap that starts the app, and clears up", async () => {
  const { owner } = await aWorkshop();
  const item = await anItem(owner, { name: "Hinge", qty: 12, reorderLevel: 10 });
  await launch(owner);
  await screen.findByText("Live");
  await owner.post("/stock-moves", { itemId: item.id, type: "out", qty: 3 });
  await waitFor(() => expect(tray.shown).toHaveLength(1));
  const [notification] = tray.shown;
  expect(notification.content.title).toContain("Hinge");
  expect(notification.trigger?.channelId).toBe(Platform.select({ android: "alerts" }));

  screen.unmount();
  tray.tap(notification);
  await launch(null);
  await screen.findByText("Balance 9");
  expect(tray.shown).toHaveLength(1);

  await press("Back");
  await press("Menu");
  await press("Sign out");
  await screen.findByText("Welcome back");
  expect(tray.shown).toEqual([]);
});

it("is live again after the background, though its socket went deaf or the server was lost", async () => {
  await launch((await aWorkshop()).owner);
  await screen.findByText("Live");
  const deaf = sockets.at(-1);
  setAppState("background");
  deaf.onmessage = null;
  setAppState("active");
  await waitFor(() => expect(sockets.at(-1)).not.toBe(deaf));
  await screen.findByText("Live");

  setAppState("background");
  act(() => useConnection.setState({ isOffline: true }));
  setAppState("active");
  await screen.findByText("Live");
  expect(focusManager.isFocused()).toBe(true);
});

it("checks in and out through the queue, and lets the owner clear a time", async () => {
  const { owner, hire } = await aWorkshop();
  const fitter = await hire("Finn");
  const today = async () => (await fitter.get("/attendance/today")).today;
  await launch(fitter);
  await press("Check in");
  await press("Check out");
  await waitFor(async () => expect((await today()).checkOut).toEqual(expect.any(String)));
  screen.unmount();

  await launch(owner, "/attendance");
  await press(/Finn/);
  if (Platform.OS === "ios") await press(/^Clear: Check.out/i);
  else {
    await press(/^Check.out/i);
    DateTimePickerAndroid.open.mock.lastCall[0].onChange({ type: "neutralButtonPressed" });
  }
  await type(/^Reason/, "Still on site");
  await press(/^Save/);
  await waitFor(async () => expect(await today()).toMatchObject({ checkOut: null }));
});
