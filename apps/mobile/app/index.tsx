export { StartRedirect as default } from "@/screens/root/StartRedirect";
