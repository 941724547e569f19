export { EntrySheet as default } from "@/screens/log/EntrySheet";
