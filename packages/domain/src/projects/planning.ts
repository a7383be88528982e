import { addDays, eachDay, fold, isoWeekday, type Day } from "../common";
import type { Step } from "../settings";

/** The day that lies `count` working days after `start`. Never a day off. */
export function addWorkingDays(start: Day, count: number, daysOff: readonly number[]): Day {
  const isWorked = (day: Day): boolean => !daysOff.includes(isoWeekday(day));
  let day = start;
  for (let left = count; left > 0 || !isWorked(day);) {
    day = addDays(day, 1);
    if (isWorked(day)) left -= 1;
  }
  return day;
}

/** How many working days follow `start`, up to and including `due`. */
export function workingDaysUntil(start: Day, due: Day, daysOff: readonly number[]): number {
  return eachDay(addDays(start, 1), due).filter((day) => !daysOff.includes(isoWeekday(day))).length;
}

/** Keeps a due date as many working days from the new start as it was from the old one. */
export function followStart(due: Day, from: Day, to: Day, daysOff: readonly number[]): Day {
  return addWorkingDays(to, workingDaysUntil(from, due, daysOff), daysOff);
}

/** Swaps a task with the one before it. */
export function movedUp<Item>(tasks: readonly Item[], index: number): Item[] {
  return [
    ...tasks.slice(0, index - 1),
    ...tasks.slice(index - 1, index + 1).reverse(),
    ...tasks.slice(index + 1),
  ];
}

export interface Candidate {
  id: string;
  name: string;
  openTasks: number;
  /** Titles of the tasks that they have finished. */
  hasDone: readonly string[];
  leave: readonly { from: Day; to: Day }[];
}

export interface PlanningFacts {
  steps: readonly Step[];
  start: Day;
  daysOff: readonly number[];
  /** Active employees. The earlier one wins a tie. */
  employees: readonly Candidate[];
  owner: { id: string; name: string };
}

export interface SuggestedTask {
  title: string;
  dueDate: Day;
  assigneeId: string;
  assigneeName: string;
}

/** Gives each step to the least busy employee who is at work that day, preferring those who know it. */
export function suggestTasks({ steps, start, daysOff, employees, owner }: PlanningFacts): SuggestedTask[] {
  const people = employees.map((person) => ({ ...person }));
  const titles = [...new Set(employees.flatMap(({ hasDone }) => hasDone))];
  return steps.map(({ title, dueInDays }) => {
    const dueDate = addWorkingDays(start, dueInDays, daysOff);
    const atWork = people.filter(
      ({ leave }) => !leave.some(({ from, to }) => from <= dueDate && dueDate <= to),
    );
    const spellings = titles.filter((done) => fold(done) === fold(title));
    const practised = atWork.filter(({ hasDone }) => spellings.some((done) => hasDone.includes(done)));
    const [chosen] = (practised.length > 0 ? practised : atWork).sort((a, b) => a.openTasks - b.openTasks);
    if (chosen) chosen.openTasks += 1;
    const { id, name } = chosen ?? owner;
    return { title, dueDate, assigneeId: id, assigneeName: name };
  });
}
