export { TestTextScreen as default } from "@/screens/health/TestTextScreen";
