export { alertOwners, alertUser, forgetOwnerAlerts } from "./service";
