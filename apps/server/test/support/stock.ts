export const anItem = (owner, fields = {}) =>
  owner.post("/stock-items", { name: "Oak door", category: "door", ...fields });

/** Gives any answer, a refusal too. */
export const moveStock = (owner, item, type, qty, fields = {}) =>
  owner.send("POST", "/stock-moves", { itemId: item.id, type, qty, ...fields });

export const levelsOf = (owner, item) => owner.get(`/stock-items/${item.id}`);

export const lowStockAlerts = async (owner) => (await owner.get("/alerts?kind=low_stock&limit=200")).items;

/** A project with one task, from a confirmed quotation of `[item, qty]` lines. */
export async function aJobNeeding(owner, needs, { dueDate = "2027-01-20", title = "Job" } = {}) {
  const client = await owner.post("/clients", { name: "Client" });
  const lines = needs.map(([item, qty]) => ({ itemId: item.id, description: item.name, qty, unitPrice: 1 }));
  const quotation = await owner.post("/quotations", { clientId: client.id, lines });
  await owner.post(`/quotations/${quotation.id}/send`);
  await owner.post(`/quotations/${quotation.id}/confirm`);
  const tasks = [{ title: "Fit", assigneeId: owner.id, dueDate }];
  const project = await owner.post("/projects", { quotationId: quotation.id, title, tasks });
  const path = `/projects/${project.id}`;
  return {
    id: project.id,
    path,
    materials: async () => (await owner.get(path)).materials,
    setProgress: (progress) => owner.post("/task-updates", { taskId: project.tasks[0].id, progress }),
    settle: (used) =>
      owner.send("POST", `${path}/settle`, { moves: used.map(([item, qty]) => ({ itemId: item.id, qty })) }),
  };
}
