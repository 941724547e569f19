export { AlertsScreen as default } from "@/screens/assistant/AlertsScreen";
