export { AssistantTabs as default } from "@/screens/root/TabLayouts";
