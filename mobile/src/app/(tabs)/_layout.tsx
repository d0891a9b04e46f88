export { TabLayout as default } from "@/startup/components/TabLayout";
