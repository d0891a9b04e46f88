import { createNativeServices } from "@/native/nativeServices";
import { startApp } from "@/startup/startApp";

startApp(createNativeServices());
