export { alertOwners, alertUser, forgetOwnerAlerts, type NewAlert } from "./service";
