export const DOOR = { description: "Oak door", qty: 2, unitPrice: 150 };

export const aClient = (seller, fields = {}) => seller.post("/clients", { name: "Ada Byrne", ...fields });

/** A draft of two doors, for a new client unless `clientId` is given. */
export async function aDraft(seller, { clientId, ...fields }: Record<string, unknown> = {}) {
  return seller.post("/quotations", {
    clientId: clientId ?? (await aClient(seller)).id,
    lines: [DOOR],
    ...fields,
  });
}

export async function aSentQuotation(seller, fields = {}) {
  return seller.post(`/quotations/${(await aDraft(seller, fields)).id}/send`);
}

export async function aConfirmedQuotation(seller, fields = {}) {
  return seller.post(`/quotations/${(await aSentQuotation(seller, fields)).id}/confirm`);
}
