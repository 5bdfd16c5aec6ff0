import "@expo/metro-runtime";
import { registerApp } from "@/components/app/register-app";
import { deviceServices } from "@/lib/services/device-services";

registerApp(deviceServices);
