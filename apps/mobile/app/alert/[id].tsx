export { AlertSheet as default } from "@/screens/assistant/AlertSheet";
