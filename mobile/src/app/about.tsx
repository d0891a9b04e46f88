export { AboutScreen as default } from "@/settings/components/AboutScreen";
