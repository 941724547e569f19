export { OwnerTabs as default } from "@/screens/root/TabLayouts";
