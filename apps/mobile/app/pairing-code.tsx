export { PairingCodeSheet as default } from "@/screens/assistant/PairingCodeSheet";
