export { LogOptionsSheet as default } from "@/screens/log/LogOptionsSheet";
