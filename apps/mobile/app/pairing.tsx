export { PairingScreen as default } from "@/screens/pairing/PairingScreen";
