export { AddNumberScreen as default } from "@/screens/lists/AddNumberScreen";
