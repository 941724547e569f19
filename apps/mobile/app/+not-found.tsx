export { UnknownLinkScreen as default } from "@/screens/root/ErrorScreens";
