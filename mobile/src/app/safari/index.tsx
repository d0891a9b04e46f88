export { RegionListScreen as default } from "@/safari/components/regions/RegionListScreen";
