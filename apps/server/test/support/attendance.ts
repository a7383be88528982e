import { aWorkshop } from "./server";

/** A workshop with one fitter, who joins at the start. */
export async function aWorkshopWithFitter(options = {}) {
  const workshop = await aWorkshop(options);
  const finn = await workshop.hire("Finn");
  const checkIn = (at?) => finn.send("POST", "/attendance", { action: "check_in", at });
  const checkOut = (at?) => finn.send("POST", "/attendance", { action: "check_out", at });
  /** The owner's grid as `{day: status}`. */
  async function grid(from, to = from) {
    const { items } = await workshop.owner.get(`/attendance?from=${from}&to=${to}&limit=200`);
    return Object.fromEntries(items.map(({ date, status }) => [date, status]));
  }
  return { ...workshop, finn, checkIn, checkOut, grid };
}
