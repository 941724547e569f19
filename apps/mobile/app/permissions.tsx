export { PermissionsScreen as default } from "@/screens/PermissionsScreen";
