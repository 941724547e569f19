export { AfterHoursMessageScreen as default } from "@/screens/messages/MessagesScreen";
