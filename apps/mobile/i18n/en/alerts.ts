export default {
  empty: "No alerts",
  emptyHint: "Low stock, new tasks and blocked work show up here.",
  markAllRead: "Mark all read",
  unread: "New",
  kinds: {
    low_stock: "Low stock: {{subject}}",
    quotation_confirmed: "Confirmed: {{subject}}",
    task_assigned: "New task: {{subject}}",
    task_blocked: "Blocked: {{subject}}",
    order_changed: "Order changed: {{subject}}",
    size_differs: "Measured size differs: {{subject}}",
    project_completed: "Completed: {{subject}}",
    member_joined: "{{subject}} joined the team",
    leave_requested: "Leave request: {{subject}}",
    leave_decided: "Your leave: {{subject}}",
  },
} as const;
