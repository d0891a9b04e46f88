export { ZoneSearchScreen as default } from "@/zones/components/ZoneSearchScreen";
