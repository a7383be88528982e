import { aClient, aConfirmedQuotation } from "./quotations";

export const OPENINGS = [
  {
    description: "Kitchen window",
    qty: 2,
    unitPrice: 777.77,
    discountPct: 13,
    widthMm: 1200,
    heightMm: 1500,
  },
  { description: "Front door", qty: 1, unitPrice: 888.88, widthMm: 900, heightMm: 2100 },
];

/** A project of two openings and no tasks yet, with a fitter, Finn, to whom `assign` gives one. */
export async function aJob({ owner, hire }, lines: object[] = OPENINGS) {
  const fitter = await hire("Finn");
  const client = await aClient(owner, { phone: "+44 7700 900123", address: "12 Mill Lane, Bristol" });
  const quotation = await aConfirmedQuotation(owner, { clientId: client.id, lines });
  const project = await owner.post("/projects", {
    quotationId: quotation.id,
    title: "Mill Lane",
    instructions: "Gate code 4711",
    tasks: [],
  });
  return {
    fitter,
    project,
    lineIds: quotation.lines.map((line) => line.id),
    assign: (fields = {}) =>
      owner.post("/tasks", {
        projectId: project.id,
        title: "Fit",
        assigneeId: fitter.id,
        dueDate: "2027-01-08",
        ...fields,
      }),
    projectNow: () => owner.get(`/projects/${project.id}`),
  };
}

export const report = (person, task, fields) => person.post("/task-updates", { taskId: task.id, ...fields });
