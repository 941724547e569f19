import { registerApp } from "@/registerApp";
import { createPhoneServices } from "@/services/phone/createPhoneServices";

registerApp(createPhoneServices());
