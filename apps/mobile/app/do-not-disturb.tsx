export { DoNotDisturbScreen as default } from "@/screens/doNotDisturb/DoNotDisturbScreen";
